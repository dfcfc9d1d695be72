import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export interface ToolIntroProps {
  title: string;
  tips: { icon: LucideIcon; text: string }[];
}

export function ToolIntro({ title, tips }: ToolIntroProps): ReactNode {
  return (
    <Column gap="md">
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
