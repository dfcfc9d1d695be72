import type { ReactNode } from 'react';

import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { createReportCasesQuery } from '@fineweight/core/admin/queries';
import { useFreshPages } from '../../../services/backend/useFreshPages';
import { useAppNavigation } from '../../../ui/navigation';
import { AdminListView } from '../AdminListView';
import { ReportCaseRow } from './ReportCaseRow';

export function AdminReportsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <AdminListView
      title="Reports"
      remote={useFreshPages(createReportCasesQuery())}
      emptyState={{ icon: ShieldCheck, title: 'All clear', message: 'No reports are waiting for review.' }}
      renderItem={(reportCase) => (
        <ReportCaseRow
          reportCase={reportCase}
          onPress={() => navigation.navigate('AdminReportCase', { caseId: reportCase.id })}
        />
      )}
    />
  );
}
