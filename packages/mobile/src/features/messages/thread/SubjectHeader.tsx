import type { ReactNode } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export interface SubjectHeaderProps {
  art: ReactNode;
  title: string;
  subtitle: string;
  onPress?: () => void;
  /** A control at the right edge, in place of the chevron. */
  action?: ReactNode;
}

/** The strip that names the listing or quote of a conversation. */
export function SubjectHeader({ art, title, subtitle, onPress, action }: SubjectHeaderProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {art}
      <Column fill>
        <Text variant="bodyMedium" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
      {onPress && !action && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );
  return (
    <Row inset gap="md" style={[styles.strip, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <Row style={styles.content}>{content}</Row>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.sm },
  strip: { borderBottomWidth: 1, borderTopWidth: 1 },
});
