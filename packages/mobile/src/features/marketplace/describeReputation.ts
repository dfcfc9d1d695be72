import type { Reputation } from '@fineweight/core/auth/profile';

import { formatCount } from '../../ui/formatNumber';

/** "42 completed deals · since 2026". */
export function describeReputation({ dealCount, joinedAt }: Reputation): string {
  const dealText = dealCount > 0 ? formatCount(dealCount, 'completed deal') : 'No deals yet';
  return `${dealText} · since ${new Date(joinedAt).getFullYear()}`;
}
