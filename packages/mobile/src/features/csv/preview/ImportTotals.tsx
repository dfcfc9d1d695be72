import type { PlannedRow } from '@fineweight/core/csv/importPlan';
import type { ReactNode } from 'react';

import { useMemo } from 'react';

import { METAL_LABELS } from '@fineweight/core/common/metal';
import { getMetalTotals } from '@fineweight/core/portfolio/totals';
import { FactStrip } from '../../../ui/Facts';
import { formatFineOzt, formatMoney } from '../../../ui/formatNumber';
import { Column } from '../../../ui/Stack';
import { useCurrency } from '../../auth/session';
import { usePortfolioValuation } from '../../portfolio/usePortfolioValuation';

export interface ImportTotalsProps {
  rows: PlannedRow[];
}

/** The figures to check against the user's own sheet. */
export function ImportTotals({ rows }: ImportTotalsProps): ReactNode {
  const currency = useCurrency();
  const totals = useMemo(() => getMetalTotals(rows.map(({ fields }) => fields)), [rows]);
  const { melt, cost, metals } = usePortfolioValuation(totals);
  const moneyFacts = [
    { label: 'Melt value', value: formatMoney(melt, currency) },
    { label: 'Cost', value: formatMoney(cost, currency) },
  ];
  const metalFacts = metals.map(({ metal, fineOzt }) => ({
    label: METAL_LABELS[metal],
    value: formatFineOzt(fineOzt),
  }));
  if (metalFacts.length === 1) return <FactStrip facts={[...moneyFacts, ...metalFacts]} />;
  return (
    <Column gap="sm">
      <FactStrip facts={moneyFacts} />
      <FactStrip facts={metalFacts} />
    </Column>
  );
}
