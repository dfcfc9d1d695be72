import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createTestHoldingFields } from '../../../test/fixtures';
import { MemoryHoldingServer } from '../../../test/holdingServer';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createId } from '../../common/id';
import { createHoldingRecord } from '../holdingMutation';
import { HoldingStore } from './holdingStore';

const HOLDING_ID = createId();
let entries, storage, server, store, onSuperseded;

async function openStore(uid = 'user-a') {
  const openedStore = await HoldingStore.open(storage, uid);
  await openedStore.loadHoldings();
  return openedStore;
}

async function syncStore() {
  await store.pushMutations(server.send, onSuperseded);
  await server.deliverChanges(store);
}

function createRecords(count) {
  return Array.from({ length: count }, (_, index) => ({
    ...createHoldingRecord(createId(), createTestHoldingFields(), 1),
    revision: index + 1,
  }));
}

function corruptKey(suffix) {
  entries.set(
    [...entries.keys()].find((key) => key.endsWith(suffix)),
    '{"trunc',
  );
}

beforeEach(async () => {
  entries = new Map();
  storage = createMemoryStorage(entries);
  server = new MemoryHoldingServer();
  onSuperseded = vi.fn();
  store = await openStore();
  await store.createHolding(HOLDING_ID, createTestHoldingFields());
});

describe('HoldingStore', () => {
  it('keeps an unsent save across a restart', async () => {
    expect((await openStore()).getSnapshot().holdings).toMatchObject([{ id: HOLDING_ID, syncState: 'pending' }]);
  });

  it('has the summary before the mirror is read', async () => {
    expect((await HoldingStore.open(storage, 'user-a')).getSnapshot()).toMatchObject({
      holdings: null,
      summary: { holdingCount: 1 },
    });
  });

  it("does not show one user's holdings to another", async () => {
    expect((await openStore('user-b')).getSnapshot().holdings).toEqual([]);
  });

  it('makes one holding from a repeated create', async () => {
    await store.createHolding(HOLDING_ID, createTestHoldingFields());
    expect(store.getSnapshot().queue).toHaveLength(1);
  });

  it('shows nothing of a save that could not be persisted', async () => {
    vi.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
    await expect(store.updateHolding(HOLDING_ID, { notes: 'unsaved' })).rejects.toThrow('Disk full');
    expect(store.getSnapshot().holdings[0].notes).toBeNull();
  });

  it('has no unchanged holding to download after a restart', async () => {
    await syncStore();
    expect(server.getChanges((await openStore()).getSnapshot().cursor)).toEqual([]);
  });

  it('reads back a mirror of several shards with its later changes', async () => {
    const records = createRecords(450);
    await store.applyRecords(records);
    await store.applyRecords([{ ...records[250], name: 'Changed', revision: 451 }]);
    const names = (await (await openStore()).readRecords()).map(({ name }) => name);
    expect(names).toEqual(records.map(({ name }, index) => (index === 250 ? 'Changed' : name)));
  });

  it('rewrites only the last shard when records are added', async () => {
    await store.applyRecords(createRecords(450));
    vi.spyOn(storage, 'setMany');
    await store.applyRecords(createRecords(10));
    expect(Object.keys(storage.setMany.mock.calls[0][0]).filter((key) => key.includes('shard'))).toHaveLength(1);
  });

  it('announces an edit that lost to a newer one', async () => {
    await syncStore();
    await store.updateHolding(HOLDING_ID, { notes: 'older' });
    server.records.set(HOLDING_ID, { ...server.records.get(HOLDING_ID), fieldUpdatedAt: { notes: Date.now() + 1000 } });
    await syncStore();
    expect(onSuperseded.mock.calls[0][0].id).toBe(HOLDING_ID);
  });

  it('writes nothing after it is closed', async () => {
    await store.close();
    entries.clear();
    await store.deleteHolding(HOLDING_ID);
    expect(entries.size).toBe(0);
  });

  it.each(['header', 'shard/0'])('rebuilds a corrupt cache entry (%s) without dropping the queue', async (name) => {
    await syncStore();
    await store.updateHolding(HOLDING_ID, { notes: 'queued' });
    corruptKey(`/${name}`);
    store = await openStore();
    await server.deliverChanges(store);
    expect(store.getSnapshot().holdings).toMatchObject([{ notes: 'queued', syncState: 'pending' }]);
  });

  it('syncs an invalid holding once it is corrected', async () => {
    const invalidId = createId();
    await store.createHolding(invalidId, createTestHoldingFields({ purity: '0.4' }));
    await syncStore();
    await store.updateHolding(invalidId, { purity: '0.9' });
    await syncStore();
    expect(server.records.get(invalidId).purity).toBe('0.9');
  });

  describe('over the plan limit', () => {
    beforeEach(async () => {
      server.holdingLimit = 0;
      await store.updateHolding(HOLDING_ID, { notes: 'edited' });
      await syncStore();
    });

    it('keeps the holding on the device, marked', () => {
      expect(store.getSnapshot().holdings).toMatchObject([{ notes: 'edited', syncState: 'limitReached' }]);
    });

    it('syncs the holding and its edits after an upgrade', async () => {
      server.holdingLimit = Infinity;
      await store.retryLimitedHoldings();
      await syncStore();
      expect(server.records.get(HOLDING_ID).notes).toBe('edited');
    });

    it('empties the queue when the holding is deleted', async () => {
      await store.deleteHolding(HOLDING_ID);
      await syncStore();
      expect(store.getSnapshot()).toMatchObject({ holdings: [], queue: [] });
    });
  });
});
