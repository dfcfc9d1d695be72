import type { WishItem } from '@fineweight/core/favorites/wishItem';
import type { ReactNode } from 'react';

import { METAL_LABELS, PRODUCT_FORM_LABELS } from '@fineweight/core/common/metal';
import { formatMoney } from '../../../ui/formatNumber';
import { ListRow } from '../../../ui/ListRow';
import { MetalArt } from '../../../ui/MetalArt';

export interface WishRowProps {
  wish: WishItem;
  onPress?: () => void;
}

export function WishRow({ wish, onPress }: WishRowProps): ReactNode {
  const { description, metal, form, maxPrice, currency } = wish;
  const priceText = maxPrice === null ? 'Any price' : `Up to ${formatMoney(maxPrice, currency)}`;
  return (
    <ListRow
      title={description}
      subtitle={`${METAL_LABELS[metal]} · ${PRODUCT_FORM_LABELS[form]} · ${priceText}`}
      leading={<MetalArt metal={metal} form={form} />}
      onPress={onPress}
    />
  );
}
