import type { ImportRow } from '@fineweight/core/csv/contracts';
import type { Sheet } from '@fineweight/core/csv/sheet';
import type { ReactNode } from 'react';
import type { ImportChoices } from './useImportPlan';

import { useState } from 'react';

import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { useSession } from '../../auth/session';
import { usePlanLimits } from '../../membership/usePlan';
import { useRequirePremium } from '../../membership/useRequirePremium';
import { useHoldingSnapshot } from '../../portfolio/holdingStoreContext';
import { ReadingView } from '../ReadingView';
import { ImportPreviewView } from './ImportPreviewView';
import { useImportPlan } from './useImportPlan';

export interface ImportPreviewStepProps {
  fileName: string;
  sheet: Sheet;
  onPickFile: () => Promise<void>;
  onConfirm: (rows: ImportRow[]) => Promise<void>;
}

export function ImportPreviewStep({ fileName, sheet, onPickFile, onConfirm }: ImportPreviewStepProps): ReactNode {
  const [choices, setChoices] = useState<ImportChoices>({ mapping: sheet.detectedMapping, answers: {} });
  const { plan, isCurrent, fraction } = useImportPlan(sheet, choices);
  const requirePremium = useRequirePremium();
  const holdingLimit = usePlanLimits().holdings;
  // The device's count includes unsynced holdings, and the account's includes those not yet downloaded.
  const holdingCount = Math.max(useSession().user.holdingCount, useHoldingSnapshot().summary.holdingCount);
  const isDirty = choices.mapping !== sheet.detectedMapping || Object.keys(choices.answers).length > 0;
  useDiscardGuard({ isDirty, isSubmitting: false });

  if (!plan) return <ReadingView title="Checking the rows" fileName={fileName} fraction={fraction} />;
  return (
    <ImportPreviewView
      fileName={fileName}
      sheet={sheet}
      plan={plan}
      isUpdating={!isCurrent}
      choices={choices}
      availableCount={Math.max(holdingLimit - holdingCount, 0)}
      onChangeChoices={setChoices}
      onPickFile={onPickFile}
      onUpgrade={() => requirePremium('holdings')}
      onConfirm={onConfirm}
    />
  );
}
