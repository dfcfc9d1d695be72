import type { RealizedGain } from '@fineweight/core/sales/realizedGain';
import type { ReactNode } from 'react';

import { formatSignedPercent } from '../../ui/formatNumber';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getChangeColor } from '../../ui/tone';
import { useBalanceFormat } from '../portfolio/balances';

/** A longer figure does not fit a 320-point screen in the largest type. */
const MAX_LARGE_GAIN_LENGTH = 12;

export interface GainHeadlineProps {
  realizedGain: RealizedGain;
}

export function GainHeadline({ realizedGain: { gain, gainPercent } }: GainHeadlineProps): ReactNode {
  const gainText = useBalanceFormat().formatGain(gain);
  return (
    <Column>
      <Text variant="secondary" color="textMuted">
        Realized gain
      </Text>
      <Text
        variant={gainText.length > MAX_LARGE_GAIN_LENGTH ? 'title' : 'total'}
        color={getChangeColor(gain)}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {gainText}
      </Text>
      {gainPercent && (
        <Text variant="secondary" color="textMuted">
          {formatSignedPercent(gainPercent)} on cost, after fees
        </Text>
      )}
    </Column>
  );
}
