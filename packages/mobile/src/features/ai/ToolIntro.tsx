import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export interface ToolIntroProps {
  art: ReactNode;
  title: string;
  tips: { icon: LucideIcon; text: string }[];
}

export function ToolIntro({ art, title, tips }: ToolIntroProps): ReactNode {
  return (
    <Column gap="md">
      <Card align="center" justify="center" style={styles.artPanel}>
        {art}
      </Card>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {tips.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <Icon icon={icon} size={18} color="accentText" />
          <Column fill>
            <Text color="textMuted">{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ artPanel: { marginBottom: SPACING.xs, minHeight: 168 } });
