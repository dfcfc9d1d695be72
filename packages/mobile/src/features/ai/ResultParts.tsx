import type { IdentifyResult } from '@fineweight/core/ai/aiRequest';
import type { ReactNode } from 'react';

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { isUnsure } from '@fineweight/core/ai/identifiedItem';
import { Decimal } from '@fineweight/core/common/decimal';
import { ItemHeading } from '../../ui/ItemHeading';
import { Notice } from '../../ui/Notice';

/** Rounds down, so that an unsure result never reads as 50%. */
export function formatConfidence(confidence: number): string {
  return `Confidence ${new Decimal(confidence).times(100).floor().toString()}%`;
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
