import type { AiQuota } from '@fineweight/core/ai/quota';

import { getAiQuota } from '@fineweight/core/ai/quota';
import { useNow } from '../../ui/useNow';
import { useSession } from '../auth/session';

export function useAiQuota(): AiQuota {
  return getAiQuota(useSession().user, useNow());
}
