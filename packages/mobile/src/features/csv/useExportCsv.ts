import type { ExportCursor, ExportKind, ExportPage } from '@fineweight/core/csv/contracts';

import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import { exportCsvContract } from '@fineweight/core/csv/contracts';
import { useCallable } from '../../services/backend/useCallable';
import { useServices } from '../../services/services';
import { showToast } from '../../ui/toast';
import { useRequirePremium } from '../membership/useRequirePremium';
import { useHoldingStore } from '../portfolio/holdingStoreContext';

/** Returns a function that downloads an export page by page and opens the share sheet with the file. */
export function useExportCsv(): (kind: ExportKind) => Promise<void> {
  const { share } = useServices();
  const holdingStore = useHoldingStore();
  const requirePremium = useRequirePremium();
  const fetchPage = useCallable(exportCsvContract);

  return async (kind) => {
    if (!(await requirePremium('csvExport'))) return;
    const pages: ExportPage[] = [];
    let cursor: ExportCursor | null = null;
    do {
      const page: ExportPage = await fetchPage({ kind, cursor });
      pages.push(page);
      cursor = page.nextCursor;
    } while (cursor);

    if (pages[0]?.rowCount === 0) return showToast(`You have no ${kind} to export yet.`, { type: 'info' });
    if (kind === 'holdings' && holdingStore.getSnapshot().queue.length > 0) {
      showToast("Changes that haven't synced yet aren't in this file.", { type: 'info' });
    }
    await share.shareFile({
      fileName: `fineweight-${kind}-${toCalendarDate(Date.now())}.csv`,
      mimeType: 'text/csv',
      content: pages.map(({ text }) => text).join(''),
    });
  };
}
