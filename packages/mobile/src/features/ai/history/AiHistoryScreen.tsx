import type { ReactNode } from 'react';

import { createAiHistoryQuery } from '@fineweight/core/ai/queries';
import { usePagedQuery } from '../../../services/backend/useFetchedData';
import { useSession } from '../../auth/session';
import { AiHistoryView } from './AiHistoryView';

export function AiHistoryScreen(): ReactNode {
  return <AiHistoryView history={usePagedQuery(createAiHistoryQuery(useSession().uid))} />;
}
