import type { Valuation } from '@fineweight/core/portfolio/valuation';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { formatSignedPercent, UNAVAILABLE_TEXT } from '../../ui/formatNumber';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { getChangeColor } from '../../ui/tone';
import { StaleBadge } from '../markets/StaleBadge';
import { useBalanceFormat } from './balances';

/** A longer total does not fit a 320-point screen in the largest type. */
const MAX_LARGE_TOTAL_LENGTH = 13;

export interface MeltHeadlineProps {
  valuation: Valuation;
}

export function MeltHeadline({ valuation: { melt, cost, gain, gainPercent } }: MeltHeadlineProps): ReactNode {
  const { formatBalance, formatGain } = useBalanceFormat();
  const meltText = formatBalance(melt);
  const [wholeText, fractionText] = meltText.split(/([.,]\d{2}\D*)$/);
  const variant = meltText.length > MAX_LARGE_TOTAL_LENGTH || meltText === UNAVAILABLE_TEXT ? 'title' : 'total';

  return (
    <Column>
      <Row gap="sm">
        <Text variant="secondary" color="textMuted">
          Melt value
        </Text>
        <StaleBadge />
      </Row>
      <Text variant={variant} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {wholeText}
        <Text variant={variant} color="textMuted" isTabular>
          {fractionText}
        </Text>
      </Text>
      <Row wrap style={styles.details}>
        {gain && (
          <Text variant="secondaryMedium" color={getChangeColor(gain)}>
            {formatGain(gain)}
            {gainPercent && ` (${formatSignedPercent(gainPercent)})`}
          </Text>
        )}
        {!melt && (
          <Text variant="secondary" color="warning">
            Waiting for prices
          </Text>
        )}
        <Text variant="secondary" color="textMuted">
          Cost {formatBalance(cost)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ details: { columnGap: SPACING.sm } });
