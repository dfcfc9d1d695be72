import { applyMutationBatch, countLiveHolding } from '../src/portfolio/mutationBatch';

/** The server's side of holdings sync in memory, on the same `applyMutationBatch` as the callable. */
export class MemoryHoldingServer {
  records = new Map();
  settledStatuses = new Map();
  revision = 0;
  holdingLimit = Infinity;

  send = async (mutations) => {
    const holdingCount = [...this.records.values()].filter(countLiveHolding).length;
    const { records, settledStatuses, holdingLimit } = this;
    const outcome = applyMutationBatch(mutations, {
      records,
      settledStatuses,
      holdingLimit,
      holdingCount,
      now: Date.now(),
    });
    for (const { mutationId, status } of outcome.settledResults) settledStatuses.set(mutationId, status);
    for (const record of outcome.changedRecords) records.set(record.id, { ...record, revision: ++this.revision });
    return { results: outcome.results, records: mutations.flatMap(({ holdingId }) => records.get(holdingId) ?? []) };
  };

  deliverChanges(store) {
    const { cursor } = store.getSnapshot();
    return store.applyChangePage(cursor, this.getChanges(cursor));
  }

  getChanges(cursor) {
    return [...this.records.values()].filter(({ revision }) => revision > cursor);
  }
}
