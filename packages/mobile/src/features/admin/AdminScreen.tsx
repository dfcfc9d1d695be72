import type { ReactNode } from 'react';

import { createReportCasesQuery } from '@fineweight/core/admin/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { useAppNavigation } from '../../ui/navigation';
import { AdminView } from './AdminView';

export function AdminScreen(): ReactNode {
  const navigation = useAppNavigation();
  const reportCases = getReadyData(useLiveQuery(createReportCasesQuery()));
  return <AdminView caseCount={reportCases?.length} onOpen={(route) => navigation.navigate(route)} />;
}
