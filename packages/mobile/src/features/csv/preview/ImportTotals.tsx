import type { PlannedRow } from '@fineweight/core/csv/importPlan';
import type { ReactNode } from 'react';

import { useMemo } from 'react';

import { METAL_LABELS } from '@fineweight/core/common/metal';
import { getMetalTotals } from '@fineweight/core/portfolio/totals';
import { FactStrip } from '../../../ui/Facts';
import { formatFineOzt, formatMoney } from '../../../ui/formatNumber';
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
  return (
    <FactStrip
      facts={[
        { label: 'Melt value', value: formatMoney(melt, currency) },
        { label: 'Cost', value: formatMoney(cost, currency) },
        ...metals.map(({ metal, fineOzt }) => ({ label: METAL_LABELS[metal], value: formatFineOzt(fineOzt) })),
      ]}
    />
  );
}
