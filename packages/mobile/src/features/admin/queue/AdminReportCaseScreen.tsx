import type { Resolution } from '@fineweight/core/admin/moderation';
import type { ReportCase } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';

import { resolveReportCaseContract } from '@fineweight/core/admin/contracts';
import { createOpenReportsQuery } from '@fineweight/core/admin/queries';
import { getReportCasePath, REPORT_CASES_PATH } from '@fineweight/core/admin/report';
import { createId } from '@fineweight/core/common/id';
import { getReadyData } from '../../../services/backend/remoteData';
import { useCallable } from '../../../services/backend/useCallable';
import { useRefetch } from '../../../services/backend/useFetchedData';
import { useLiveDocument, useLiveQuery } from '../../../services/backend/useLiveData';
import { EmptyState } from '../../../ui/EmptyState';
import { useAppNavigation } from '../../../ui/navigation';
import { usePrompts } from '../../../ui/prompts';
import { RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { showToast } from '../../../ui/toast';
import { useRefetchTarget } from '../useRefetchTarget';
import { describeResolution } from './describeResolution';
import { ReportCaseView } from './ReportCaseView';

interface OpenReportCaseProps {
  reportCase: ReportCase;
  /** The case can disappear before the response arrives, so this can run after the component has unmounted. */
  onResolved: () => void;
}

function OpenReportCase({ reportCase, onResolved }: OpenReportCaseProps): ReactNode {
  const { id: caseId, target, ownerId } = reportCase;
  const navigation = useAppNavigation();
  const { confirmAction } = usePrompts();
  const refetch = useRefetch();
  const refetchTarget = useRefetchTarget();
  const resolveReportCase = useCallable(resolveReportCaseContract);
  const reports = useLiveQuery(createOpenReportsQuery(caseId));
  const [actionId] = useState(createId);

  async function resolveCase(resolution: Resolution): Promise<void> {
    const { confirmation, successMessage } = describeResolution(reportCase, resolution);
    if (!(await confirmAction(confirmation))) return;
    await resolveReportCase({ actionId, caseId, resolution });
    refetch(REPORT_CASES_PATH);
    refetchTarget(target);
    showToast(successMessage);
    onResolved();
  }

  function openContent(): void {
    if (target.targetType === 'listing') navigation.navigate('ListingDetail', { listingId: target.targetId });
    else
      navigation.navigate('PostDetail', { postId: target.targetType === 'comment' ? target.postId : target.targetId });
  }

  return (
    <ReportCaseView
      reportCase={reportCase}
      reports={reports}
      onOpenOwner={() => navigation.navigate('MemberProfile', { uid: ownerId })}
      onOpenContent={openContent}
      onResolve={resolveCase}
    />
  );
}

export function AdminReportCaseScreen({ route }: RouteProps<'AdminReportCase'>): ReactNode {
  const navigation = useAppNavigation();
  const remoteCase = useLiveDocument(getReportCasePath(route.params.caseId));
  const reportCase = getReadyData(remoteCase);
  const refetch = useRefetch();
  const isResolved = reportCase === null;

  // The queue must also drop a case that another admin resolved, or whose resolution lost its response.
  useEffect(() => {
    if (isResolved) refetch(REPORT_CASES_PATH);
  }, [isResolved, refetch]);

  if (reportCase) return <OpenReportCase reportCase={reportCase} onResolved={navigation.goBack} />;
  return (
    <Screen title="Reports" layout="flush">
      <RemoteContent remote={remoteCase}>
        {() => <EmptyState icon={ShieldCheck} title="Resolved" message="These reports have been dealt with." />}
      </RemoteContent>
    </Screen>
  );
}
