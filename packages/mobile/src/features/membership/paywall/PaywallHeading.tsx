import type { ReactNode } from 'react';

import { MetalArt } from '../../../ui/MetalArt';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

export interface PaywallHeadingProps {
  subtitle: string;
}

export function PaywallHeading({ subtitle }: PaywallHeadingProps): ReactNode {
  return (
    <Column gap="sm" align="center">
      <MetalArt metal="gold" form="coin" size={72} />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          Fineweight Premium
        </Text>
        <Text color="textMuted" align="center">
          {subtitle}
        </Text>
      </Column>
    </Column>
  );
}
