import type { MetalContent } from '@fineweight/core/common/weight';

import { formatExactNumber, formatNumber } from '../../ui/formatNumber';

/** "4 × 33.93 g". */
export function describePieces({ quantity, unitWeight, weightUnit }: Omit<MetalContent, 'purity'>): string {
  return `${formatNumber(quantity)} × ${formatExactNumber(unitWeight)} ${weightUnit}`;
}
