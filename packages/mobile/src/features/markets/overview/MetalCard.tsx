import type { Decimal } from '@fineweight/core/common/decimal';
import type { Metal } from '@fineweight/core/common/metal';
import type { TimedValue } from '@fineweight/core/markets/priceSeries';
import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { METAL_LABELS } from '@fineweight/core/common/metal';
import { PRICE_RANGE_SPANS } from '@fineweight/core/markets/priceSeries';
import { Sparkline } from '../../../chart/Sparkline';
import { formatSignedPercent } from '../../../ui/formatNumber';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { METAL_COLORS, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { getChangeColor } from '../../../ui/tone';
import { Touchable } from '../../../ui/Touchable';

export interface MetalCardProps {
  metal: Metal;
  priceText: string;
  /** Null until there is a quote from a day earlier. */
  changePercent: Decimal | null;
  /** Null without a price. */
  updateTimeText: string | null;
  dayHistory: TimedValue[];
  /** Puts the sparkline under the price, where there is no room beside it. */
  isStacked: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function MetalCard({
  metal,
  priceText,
  changePercent,
  updateTimeText,
  dayHistory,
  isStacked,
  isSelected,
  onPress,
}: MetalCardProps): ReactNode {
  const { colors } = useTheme();
  const changeText = changePercent && formatSignedPercent(changePercent);
  const changeColor = getChangeColor(changePercent);
  const spokenParts = [
    METAL_LABELS[metal],
    priceText,
    changeText && `${changeText} in 24 hours`,
    updateTimeText && `updated ${updateTimeText}`,
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.accentText : colors.border },
      ]}
    >
      <Row wrap justify="space-between">
        <Row style={styles.name}>
          <View style={[styles.dot, { backgroundColor: METAL_COLORS[metal] }]} />
          <Text variant="secondaryMedium">{METAL_LABELS[metal]}</Text>
        </Row>
        <Text variant={isStacked ? 'caption' : 'secondary'} color={changeColor}>
          {changeText}
        </Text>
      </Row>
      <View style={isStacked ? styles.stackedFigures : styles.inlineFigures}>
        <Text variant="header" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {priceText}
        </Text>
        <View style={!isStacked && styles.inlineSparkline}>
          <Sparkline history={dayHistory} intervalMs={PRICE_RANGE_SPANS['1D'].intervalMs} color={changeColor} />
        </View>
      </View>
      <Text variant="caption" color="textMuted">
        {updateTimeText ? `per ozt · ${isStacked ? '' : 'updated '}${updateTimeText}` : 'per ozt'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, flex: 1, gap: SPACING.xs, padding: SPACING.md },
  dot: { borderRadius: 4, height: 8, width: 8 },
  inlineFigures: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, justifyContent: 'space-between' },
  inlineSparkline: { flex: 1, maxWidth: 52 },
  name: { gap: 6 },
  stackedFigures: { gap: SPACING.xs },
});
