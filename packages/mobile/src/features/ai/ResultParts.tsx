import type { IdentifyResult } from '@fineweight/core/ai/aiRequest';
import type { Metal, ProductForm } from '@fineweight/core/common/metal';
import type { ReactNode } from 'react';

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { isUnsure } from '@fineweight/core/ai/identifiedItem';
import { Decimal } from '@fineweight/core/common/decimal';
import { MetalArt } from '../../ui/MetalArt';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Rounds down, so that an unsure result never reads as 50%. */
export function formatConfidence(confidence: number): string {
  return `Confidence ${new Decimal(confidence).times(100).floor().toString()}%`;
}

export interface ItemHeadingProps {
  item: { name: string; metal: Metal; form: ProductForm };
  subtitle: string;
}

export function ItemHeading({ item: { name, metal, form }, subtitle }: ItemHeadingProps): ReactNode {
  return (
    <Row gap="md">
      <MetalArt metal={metal} form={form} size={44} />
      <Column fill>
        <Text role="heading" variant="bodyStrong">
          {name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}

export interface IdentificationProps {
  result: IdentifyResult;
  /** What the user can do about an unsure result. */
  unsureAdvice: string;
}

/** The item that the model named, and how sure it is. */
export function Identification({ result: { item, confidence }, unsureAdvice }: IdentificationProps): ReactNode {
  const source = item.productId ? 'Catalog match' : 'Estimated figures';
  return (
    <>
      {isUnsure(confidence) && (
        <Notice
          tone="warning"
          icon={CircleQuestionMark}
          title="Unsure"
          message={`This is only a guess. ${unsureAdvice}`}
        />
      )}
      <ItemHeading item={item} subtitle={`${formatConfidence(confidence)} · ${source}`} />
    </>
  );
}
