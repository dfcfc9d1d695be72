import type { Metal, ProductForm } from '@fineweight/core/common/metal';
import type { ReactNode } from 'react';

import { MetalArt } from './MetalArt';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ItemHeadingProps {
  item: { name: string; metal: Metal; form: ProductForm };
  subtitle: string;
}

/** Names the coin or bar that a screen is about. */
export function ItemHeading({ item: { name, metal, form }, subtitle }: ItemHeadingProps): ReactNode {
  return (
    <Row gap="md">
      <MetalArt metal={metal} form={form} size={56} />
      <Column fill>
        <Text role="heading" variant="header">
          {name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}
