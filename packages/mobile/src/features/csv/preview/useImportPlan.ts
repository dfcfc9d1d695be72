import type { ColumnMapping } from '@fineweight/core/csv/columns';
import type { ImportPlan } from '@fineweight/core/csv/importPlan';
import type { Answers } from '@fineweight/core/csv/questions';
import type { Sheet } from '@fineweight/core/csv/sheet';

import { useEffect, useState } from 'react';

import { planImport } from '@fineweight/core/csv/importPlan';
import { previewImport } from '@fineweight/core/csv/importPreview';
import { showErrorToast } from '../../../ui/toast';
import { useCurrency } from '../../auth/session';
import { useHoldingStore } from '../../portfolio/holdingStoreContext';
import { createProgressReporter } from '../createProgressReporter';

/** The share of the progress bar that reading the rows takes. Finding duplicates takes the rest. */
const PREVIEW_SHARE = 0.8;

export interface ImportChoices {
  mapping: ColumnMapping;
  answers: Answers;
}

export interface ImportPlanState {
  /** The most recent plan. It stays while the next one is computed. */
  plan: ImportPlan | undefined;
  isCurrent: boolean;
  fraction: number;
}

/** Computes the plan in slices, and starts over whenever `choices` change. */
export function useImportPlan(sheet: Sheet, choices: ImportChoices): ImportPlanState {
  const currency = useCurrency();
  const holdingStore = useHoldingStore();
  const [result, setResult] = useState<{ choices: ImportChoices; plan: ImportPlan }>();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const report = createProgressReporter(setFraction, controller.signal);

    async function computePlan(): Promise<void> {
      const preview = await previewImport(sheet, { ...choices, currency }, (done) => report(done * PREVIEW_SHARE));
      const records = await holdingStore.readRecords();
      const plan = await planImport(sheet, preview, records, (done) =>
        report(PREVIEW_SHARE + done * (1 - PREVIEW_SHARE)),
      );
      if (!controller.signal.aborted) setResult({ choices, plan });
    }

    computePlan().catch((error: unknown) => controller.signal.aborted || showErrorToast(error));
    return () => controller.abort();
  }, [choices, currency, holdingStore, sheet]);

  return { plan: result?.plan, isCurrent: result?.choices === choices, fraction };
}
