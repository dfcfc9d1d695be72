import type { CheckKind, CompletedCheck, MeasurementCheck, SkippedCheck } from '@fineweight/core/ai/measurementCheck';
import type { ReactNode } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../../ui/formatNumber';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';

const CHECK_FORMATS: Record<CheckKind, { label: string; unit: string; decimalPlaces: number }> = {
  weight: { label: 'Weight', unit: 'g', decimalPlaces: 2 },
  diameter: { label: 'Diameter', unit: 'mm', decimalPlaces: 1 },
  thickness: { label: 'Thickness', unit: 'mm', decimalPlaces: 2 },
  densityFromSize: { label: 'Density by size', unit: 'g/cm³', decimalPlaces: 1 },
  densityInWater: { label: 'Density in water', unit: 'g/cm³', decimalPlaces: 2 },
};

const SKIP_REASONS: Record<SkippedCheck['reason'], string> = {
  notMeasured: "You didn't enter this measurement.",
  noSpecification: 'The catalog has no figure for this piece.',
  tooSmall: 'The piece is too small to weigh in water reliably.',
};

const STATUS_LABELS: Record<CompletedCheck['status'], string> = {
  withinRange: 'within range',
  tooLow: 'too low',
  tooHigh: 'too high',
};

/** The accepted range covers the middle fifth of the gauge. */
const RANGE_START_PERCENT = 40;
const RANGE_WIDTH_PERCENT = 20;
const MARKER_SIZE = 12;

function getMarkerPercent({ measured, min, max }: CompletedCheck): number {
  const rangeFraction = (Number(measured) - Number(min)) / (Number(max) - Number(min));
  return Math.min(97, Math.max(3, RANGE_START_PERCENT + rangeFraction * RANGE_WIDTH_PERCENT));
}

function CompletedCheckRow({ check }: { check: CompletedCheck }): ReactNode {
  const { colors } = useTheme();
  const { label, unit, decimalPlaces } = CHECK_FORMATS[check.kind];
  const measuredText = `${formatNumber(check.measured, decimalPlaces)} ${unit}`;
  const expectedText = `${formatNumber(check.expected, decimalPlaces)} ${unit}`;
  const isWithinRange = check.status === 'withinRange';
  const color = isWithinRange ? 'gain' : 'loss';

  return (
    <Column
      accessible
      role="img"
      aria-label={`${label} ${measuredText}, ${STATUS_LABELS[check.status]}. Expected ${expectedText}.`}
      gap="sm"
    >
      <Row wrap gap="sm">
        <Icon icon={isWithinRange ? CircleCheck : CircleX} size={16} color={color} />
        <Text variant="bodyMedium" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyMedium" isTabular>
          {measuredText}
          <Text variant="secondary" color="textMuted">{`  of ${expectedText}`}</Text>
        </Text>
      </Row>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <View style={[styles.range, { backgroundColor: colors.gain }]} />
        <View style={[styles.marker, { backgroundColor: colors[color], left: `${getMarkerPercent(check)}%` }]} />
      </View>
    </Column>
  );
}

function SkippedCheckRow({ check }: { check: SkippedCheck }): ReactNode {
  return (
    <Column accessible>
      <Row wrap gap="sm">
        <Icon icon={CircleDashed} size={16} color="textMuted" />
        <Text variant="bodyMedium" style={styles.label}>
          {CHECK_FORMATS[check.kind].label}
        </Text>
        <Text color="textMuted">Not checked</Text>
      </Row>
      <Text variant="secondary" color="textMuted" style={styles.reason}>
        {SKIP_REASONS[check.reason]}
      </Text>
    </Column>
  );
}

export interface CheckRowProps {
  check: MeasurementCheck;
}

/** One measurement on a gauge that shows its accepted range. */
export function CheckRow({ check }: CheckRowProps): ReactNode {
  return check.status === 'notChecked' ? <SkippedCheckRow check={check} /> : <CompletedCheckRow check={check} />;
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  marker: {
    borderRadius: MARKER_SIZE / 2,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    position: 'absolute',
    top: -3,
    width: MARKER_SIZE,
  },
  range: { height: '100%', left: `${RANGE_START_PERCENT}%`, opacity: 0.35, width: `${RANGE_WIDTH_PERCENT}%` },
  reason: { paddingLeft: 24 },
  track: { borderRadius: 3, height: 6 },
});
