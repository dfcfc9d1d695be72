import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { BYLINE_AVATAR_SIZE } from './Byline';

export interface PostSkeletonProps {
  postCount: number;
}

export function PostSkeleton({ postCount }: PostSkeletonProps): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: postCount }, (_, index) => (
        <Column key={index} inset gap="md" style={styles.post}>
          <Row gap="md">
            <Skeleton width={BYLINE_AVATAR_SIZE} height={BYLINE_AVATAR_SIZE} radius={BYLINE_AVATAR_SIZE / 2} />
            <Column fill gap="sm">
              <Skeleton width="40%" height={13} />
              <Skeleton width="24%" height={11} />
            </Column>
          </Row>
          <Skeleton height={13} />
          <Skeleton width="70%" height={13} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ post: { paddingBottom: SPACING.xl, paddingTop: SPACING.lg } });
