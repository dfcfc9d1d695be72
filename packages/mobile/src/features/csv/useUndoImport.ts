import type { ImportRecord } from '@fineweight/core/csv/importRecord';

import { undoImportContract } from '@fineweight/core/csv/contracts';
import { useCallable } from '../../services/backend/useCallable';
import { formatCount } from '../../ui/formatNumber';
import { usePrompts } from '../../ui/prompts';
import { showToast } from '../../ui/toast';

/** Returns a function that asks and then undoes an import. It resolves to whether the import was undone. */
export function useUndoImport(): (importRecord: Pick<ImportRecord, 'id' | 'fileName'>) => Promise<boolean> {
  const { confirmAction } = usePrompts();
  const undoPage = useCallable(undoImportContract);

  return async ({ id, fileName }) => {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message: `The holdings from ${fileName} leave your stack. Any that you've edited or sold since stay as they are.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    let keptCount = 0;
    let hasMore = true;
    while (hasMore) {
      const page = await undoPage({ importId: id });
      keptCount += page.keptCount;
      hasMore = page.hasMore;
    }
    showToast(keptCount > 0 ? `Import undone. ${formatCount(keptCount, 'changed holding')} kept.` : 'Import undone');
    return true;
  };
}
