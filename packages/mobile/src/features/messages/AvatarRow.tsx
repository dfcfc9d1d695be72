import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Column } from '../../ui/Stack';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Avatar } from '../photos/Avatar';

const AVATAR_SIZE = 44;

export interface AvatarRowProps {
  name: string;
  avatarUrl: string | null;
  onPress: () => void;
  /** The lines beside the avatar. */
  children: ReactNode;
}

/** The frame of a conversation, dealer or quote row. */
export function AvatarRow({ name, avatarUrl, onPress, children }: AvatarRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.row, { borderColor: colors.border }]}>
      <Avatar name={name} url={avatarUrl} size={AVATAR_SIZE} />
      <Column fill style={styles.lines}>
        {children}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  row: {
    alignItems: 'center',
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
