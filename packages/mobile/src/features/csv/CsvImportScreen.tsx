import type { ImportRow } from '@fineweight/core/csv/contracts';
import type { ReactNode } from 'react';
import type { ImportRun } from './importRun';
import type { ImportStartViewProps } from './ImportStartView';

import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { getErrorCode } from '@fineweight/core/common/appError';
import { createRecentImportsQuery } from '@fineweight/core/csv/queries';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { useAppNavigation } from '../../ui/navigation';
import { showToast } from '../../ui/toast';
import { useSession } from '../auth/session';
import { useRequirePremium } from '../membership/useRequirePremium';
import { clearImportAtom, importErrorAtom, importRunAtom, startImportAtom } from './importRun';
import { ImportRunView } from './ImportRunView';
import { ImportStartView } from './ImportStartView';
import { ImportPreviewStep } from './preview/ImportPreviewStep';
import { ReadingView } from './ReadingView';
import { useSheetFile } from './useSheetFile';
import { useUndoImport } from './useUndoImport';

function ImportStartStep(props: Pick<ImportStartViewProps, 'failure' | 'onPickFile'>): ReactNode {
  const imports = useLiveQuery(createRecentImportsQuery(useSession().uid));
  const undoImport = useUndoImport();
  return <ImportStartView {...props} imports={imports} onUndo={undoImport} />;
}

function ImportRunStep({ run }: { run: ImportRun }): ReactNode {
  const navigation = useAppNavigation();
  const [error, setError] = useAtom(importErrorAtom);
  const clearImport = useSetAtom(clearImportAtom);
  const requirePremium = useRequirePremium();
  const undoImport = useUndoImport();
  const isFinished = run.sentCount === run.rowCount;

  // Leaving the screen dismisses a result that has been seen.
  useEffect(() => {
    if (isFinished) return navigation.addListener('beforeRemove', () => void clearImport());
  }, [clearImport, isFinished, navigation]);

  async function resumeRun(): Promise<void> {
    if (getErrorCode(error) === 'holdingLimitReached') await requirePremium('holdings');
    setError(null);
  }

  async function undoRun(): Promise<void> {
    if (await undoImport(run)) await clearImport();
  }

  async function stopRun(): Promise<void> {
    await clearImport();
    showToast('Import stopped. Choose the file again to add the rest.', { type: 'info' });
  }

  return (
    <ImportRunView
      run={run}
      error={error}
      onResume={resumeRun}
      onStop={stopRun}
      onImportAnother={clearImport}
      onUndo={undoRun}
      onDone={() => navigation.goBack()}
    />
  );
}

/** Steps through choosing a file, checking it, and importing it. */
export function CsvImportScreen(): ReactNode {
  const run = useAtomValue(importRunAtom);
  const startImport = useSetAtom(startImportAtom);
  const { file, pickFile, clearFile } = useSheetFile();

  async function confirmImport(fileName: string, rows: ImportRow[]): Promise<void> {
    await startImport(fileName, rows);
    clearFile();
  }

  if (run) return <ImportRunStep run={run} />;
  switch (file.status) {
    case 'reading':
      return <ReadingView title="Reading your file" fileName={file.fileName} fraction={file.fraction} />;
    case 'ready':
      return (
        <ImportPreviewStep
          key={file.id}
          fileName={file.fileName}
          sheet={file.sheet}
          onPickFile={pickFile}
          onConfirm={(rows) => confirmImport(file.fileName, rows)}
        />
      );
    default:
      return <ImportStartStep failure={file.status === 'unreadable' ? file : undefined} onPickFile={pickFile} />;
  }
}
