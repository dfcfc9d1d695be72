import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import type { StackProps } from './Stack';

import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Stack';
import { RADIUS, SPACING, useTheme } from './theme';

export interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = RADIUS.tag }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised }} />;
}

/** Groups skeleton shapes and announces them as one loading indicator. */
export function SkeletonGroup(props: StackProps): ReactNode {
  return <Column accessible role="progressbar" aria-label="Loading" {...props} />;
}

export interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({ rowCount = 7 }: ListSkeletonProps): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} inset gap="md" style={styles.row}>
          <Skeleton width={40} height={40} radius={20} />
          <Column fill gap="sm">
            <Skeleton width="62%" height={13} />
            <Skeleton width="38%" height={11} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
