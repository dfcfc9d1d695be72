import type { EpochMs } from '@fineweight/core/common/time';

import { format } from 'date-fns/format';

import { DAY_MS } from '@fineweight/core/common/time';
import { formatDate, formatTime } from '../../ui/formatDate';

// Skia has no font fallback, so chart labels take only the clock from the locale and stay in Inter's script.
const HAS_24_HOUR_CLOCK = formatTime(new Date(2000, 0, 1, 13).getTime()).includes('13');

export const MINUTE_PATTERN = HAS_24_HOUR_CLOCK ? 'HH:mm' : 'h:mm a';
export const HOUR_PATTERN = HAS_24_HOUR_CLOCK ? 'HH:mm' : 'h a';
export const DAY_PATTERN = 'd MMM';

/** "29 Dec 12:00", or "29 Dec 2026" in a series of daily points. */
export function formatPointTime(time: EpochMs, intervalMs: number): string {
  return intervalMs >= DAY_MS ? formatDate(time) : format(time, `${DAY_PATTERN} ${MINUTE_PATTERN}`);
}
