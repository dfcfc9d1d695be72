import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { TagProps } from '../../../ui/Tag';

import { StyleSheet } from 'react-native';

import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';

export interface MessageCardProps {
  icon: LucideIcon;
  label: string;
  tag?: TagProps;
  isOwn: boolean;
  /** An open offer or a price that still holds gets the accent border. */
  isHighlighted?: boolean;
  children: ReactNode;
}

/** The frame of an offer or a quote in a conversation. */
export function MessageCard({ icon, label, tag, isOwn, isHighlighted, children }: MessageCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card gap="xs" style={[styles.card, isOwn && styles.own, isHighlighted && { borderColor: colors.accentFill }]}>
      <Row gap="xs">
        <Icon icon={icon} size={14} color="textMuted" />
        <Text variant="secondary" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {tag && <Tag {...tag} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '90%', width: 280 },
  label: { flex: 1 },
  own: { alignSelf: 'flex-end' },
});
