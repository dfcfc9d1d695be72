import type { CompletedAiRequest } from '@fineweight/core/ai/aiRequest';

import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { getAiRequestsPath } from '@fineweight/core/ai/aiRequest';
import { getAiStatusContract } from '@fineweight/core/ai/contracts';
import { getErrorCode } from '@fineweight/core/common/appError';
import { createId } from '@fineweight/core/common/id';
import { useCallable } from '../../services/backend/useCallable';
import { useRefetch } from '../../services/backend/useFetchedData';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { useAppNavigation } from '../../ui/navigation';
import { useSession } from '../auth/session';
import { usePlan } from '../membership/usePlan';
import { useRequirePremium } from '../membership/useRequirePremium';
import { useAiQuota } from './useAiQuota';

/** Why no request can be made. A free user at the limit is not blocked, because submitting opens the Paywall. */
export type AiBlocker = 'offline' | 'unavailable' | 'limitReached';

export interface AiToolState {
  blocker: AiBlocker | null;
  /** Sends one request and opens its result. `input` identifies the request, so that a retry is not counted twice. */
  submitRequest: (input: unknown, send: (requestId: string) => Promise<CompletedAiRequest>) => Promise<void>;
}

function useAiBlocker(): AiBlocker | null {
  const isOnline = useIsOnline();
  const getAiStatus = useCallable(getAiStatusContract);
  const { data: status } = useQuery({ queryKey: ['aiStatus'], queryFn: () => getAiStatus({}) });
  const { remainingCount } = useAiQuota();
  const plan = usePlan();
  if (!isOnline) return 'offline';
  if (status && !status.isAvailable) return 'unavailable';
  return remainingCount === 0 && plan === 'premium' ? 'limitReached' : null;
}

export function useAiTool(): AiToolState {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const { remainingCount } = useAiQuota();
  const plan = usePlan();
  const requirePremium = useRequirePremium();
  const refetch = useRefetch();
  const lastRequestRef = useRef<{ inputJson: string; requestId: string }>(undefined);

  function getRequestId(input: unknown): string {
    const inputJson = JSON.stringify(input);
    if (lastRequestRef.current?.inputJson !== inputJson) lastRequestRef.current = { inputJson, requestId: createId() };
    return lastRequestRef.current.requestId;
  }

  return {
    blocker: useAiBlocker(),
    async submitRequest(input, send) {
      // The server may have counted an earlier attempt whose response was lost. It then returns that result free.
      const isRepeat = lastRequestRef.current?.inputJson === JSON.stringify(input);
      if (remainingCount === 0 && !isRepeat && !(await requirePremium('aiRequests'))) return;
      const requestId = getRequestId(input);
      const request = await send(requestId).catch(async (error: unknown) => {
        if (getErrorCode(error) !== 'aiLimitReached' || plan === 'premium') throw error;
        return (await requirePremium('aiRequests')) ? send(requestId) : null;
      });
      if (!request) return;
      refetch(getAiRequestsPath(uid));
      if (navigation.isFocused()) navigation.navigate('AiResult', { request });
    },
  };
}
