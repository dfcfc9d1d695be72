import type { EpochMs } from '@fineweight/core/common/time';

import { formatDate } from '../../ui/formatDate';

/** The server does not know whether renewal is turned on, so the text holds in both cases. */
export function describePaidPeriod(planRenewsAt: EpochMs | null): string {
  return planRenewsAt === null ? 'Active' : `Paid through ${formatDate(planRenewsAt)}`;
}
