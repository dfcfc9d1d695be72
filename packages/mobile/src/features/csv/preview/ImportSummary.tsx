import type { ImportPlan } from '@fineweight/core/csv/importPlan';
import type { ReactNode } from 'react';

import Crown from 'lucide-react-native/icons/crown';

import { formatCount, formatNumber } from '../../../ui/formatNumber';
import { Notice } from '../../../ui/Notice';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

export interface ImportSummaryProps {
  fileName: string;
  plan: ImportPlan;
  availableCount: number;
}

function describePlan({ rows, skippedRows, duplicateCount, questions }: ImportPlan): { title: string; detail: string } {
  const openQuestions = questions.filter(({ answer }) => answer === null);
  const waitingCount = new Set(openQuestions.flatMap(({ rowNumbers }) => rowNumbers)).size;
  const errorCount = skippedRows.length - duplicateCount;
  if (rows.length + waitingCount + duplicateCount === 0) {
    return { title: 'No holdings found', detail: 'Check the columns, or see why each row was left out.' };
  }
  const details = [
    waitingCount > 0 && `${formatNumber(waitingCount)} waiting for an answer`,
    duplicateCount > 0 && `${formatNumber(duplicateCount)} you already have`,
    errorCount > 0 && `${formatCount(errorCount, 'row')} can't be imported`,
  ].filter(Boolean);
  const foundCount = rows.length + waitingCount;
  return {
    title: foundCount > 0 ? `${formatCount(foundCount, 'holding')} found` : 'Nothing new to add',
    detail: details.join(' · ') || 'Every row was understood.',
  };
}

export function ImportSummary({ fileName, plan, availableCount }: ImportSummaryProps): ReactNode {
  const { title, detail } = describePlan(plan);
  const room = availableCount > 0 ? `room for ${formatCount(availableCount, 'holding')}` : 'no room left';
  return (
    <>
      <Column>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {fileName}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      </Column>
      {plan.rows.length > availableCount && (
        <Notice
          tone="accent"
          icon={Crown}
          title="More than the free plan holds"
          message={`You have ${room}. Premium has no limit.`}
        />
      )}
    </>
  );
}
