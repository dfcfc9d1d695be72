import type { Plan, PlanLimits } from '@fineweight/core/membership/plans';
import type { ReactNode } from 'react';

import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';

import { PLAN_LIMITS } from '@fineweight/core/membership/plans';
import { Card } from '../../../ui/Card';
import { formatNumber } from '../../../ui/formatNumber';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';

const LIMIT_LABELS: Record<keyof PlanLimits, string> = {
  holdings: 'Holdings',
  activeListings: 'Active listings',
  aiRequests: 'AI requests a month',
  communityPosting: 'Community posting',
  csvExport: 'CSV export',
  savedReplies: 'Saved replies',
  eventReminders: 'Coin show reminders',
};

const LIMIT_NAMES = Object.keys(LIMIT_LABELS) as (keyof PlanLimits)[];

const COLUMN_TEXT = {
  free: { variant: 'secondary', color: 'textMuted' },
  premium: { variant: 'secondaryMedium', color: 'accentText' },
} as const;

function describeLimit(value: number | boolean): string {
  if (typeof value === 'boolean') return value ? 'Included' : 'Not included';
  return value === Infinity ? 'Unlimited' : formatNumber(value);
}

function PlanCell({ plan, value }: { plan: Plan; value: string | number | boolean }): ReactNode {
  return (
    <View style={[styles.cell, plan === 'premium' && styles.premiumCell]}>
      {typeof value === 'boolean' ? (
        <Icon icon={value ? Check : Minus} size={16} color={COLUMN_TEXT[plan].color} />
      ) : (
        <Text {...COLUMN_TEXT[plan]} isTabular maxFontSizeMultiplier={1.3}>
          {typeof value === 'string' ? value : describeLimit(value)}
        </Text>
      )}
    </View>
  );
}

export interface PlanComparisonProps {
  highlightedLimit?: keyof PlanLimits;
}

export function PlanComparison({ highlightedLimit }: PlanComparisonProps): ReactNode {
  const { colors } = useTheme();
  const { free, premium } = PLAN_LIMITS;

  return (
    <Card isFlush>
      <Row aria-hidden justify="flex-end" style={styles.row}>
        <PlanCell plan="free" value="Free" />
        <PlanCell plan="premium" value="Premium" />
      </Row>
      {LIMIT_NAMES.map((name) => (
        <Row
          key={name}
          accessible
          aria-label={`${LIMIT_LABELS[name]}. Free: ${describeLimit(free[name])}. Premium: ${describeLimit(premium[name])}.`}
          style={[
            styles.row,
            styles.divider,
            { borderColor: colors.border },
            name === highlightedLimit && { backgroundColor: colors.accentTint },
          ]}
        >
          <Text variant="secondaryMedium" style={styles.label}>
            {LIMIT_LABELS[name]}
          </Text>
          <PlanCell plan="free" value={free[name]} />
          <PlanCell plan="premium" value={premium[name]} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', width: 48 },
  divider: { borderTopWidth: 1 },
  label: { flex: 1 },
  premiumCell: { width: 84 },
  row: { minHeight: 34, paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
});
