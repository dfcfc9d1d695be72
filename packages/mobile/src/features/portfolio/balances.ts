import type { DecimalValue } from '@fineweight/core/common/decimal';

import { useAtomValue } from 'jotai';
import { z } from 'zod';

import { createStoredAtom } from '../../services/state/storedAtom';
import { formatFineOzt, formatMoney, formatSignedMoney } from '../../ui/formatNumber';
import { useCurrency } from '../auth/session';

const MASK = '••••';

export const areBalancesHiddenAtom = createStoredAtom({
  key: 'areBalancesHidden.v1',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
});

/** Formatters for figures that reveal the size of the stack. They return a mask while balances are hidden. */
export interface BalanceFormat {
  isHidden: boolean;
  maskText: (text: string) => string;
  formatBalance: (amount: DecimalValue | null) => string;
  formatGain: (amount: DecimalValue | null) => string;
  formatWeight: (fineOzt: DecimalValue) => string;
}

export function useBalanceFormat(): BalanceFormat {
  const isHidden = useAtomValue(areBalancesHiddenAtom);
  const currency = useCurrency();
  const maskText = (text: string): string => (isHidden ? MASK : text);
  return {
    isHidden,
    maskText,
    formatBalance: (amount) => maskText(formatMoney(amount, currency)),
    formatGain: (amount) => maskText(formatSignedMoney(amount, currency)),
    formatWeight: (fineOzt) => maskText(formatFineOzt(fineOzt)),
  };
}
