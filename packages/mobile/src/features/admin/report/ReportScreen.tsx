import type { ReportFields } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { submitReportContract } from '@fineweight/core/admin/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { useAppNavigation } from '../../../ui/navigation';
import { showToast } from '../../../ui/toast';
import { useRefetchTarget } from '../useRefetchTarget';
import { ReportView } from './ReportView';

export function ReportScreen({ route: { params: target } }: RouteProps<'Report'>): ReactNode {
  const navigation = useAppNavigation();
  const refetchTarget = useRefetchTarget();
  const submitReport = useCallable(submitReportContract);

  async function sendReport(fields: ReportFields): Promise<void> {
    await submitReport({ target, fields });
    refetchTarget(target);
    showToast('Thanks. A moderator will take a look.');
    navigation.goBack();
  }

  return <ReportView targetType={target.targetType} onSubmit={sendReport} />;
}
