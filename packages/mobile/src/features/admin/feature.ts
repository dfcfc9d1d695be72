import type { ReportTarget } from '@fineweight/core/admin/report';
import type { Feature } from '../../ui/navigation';

import { MODAL_OPTIONS } from '../../ui/navigation';
import { AdminActionsScreen } from './AdminActionsScreen';
import { AdminScreen } from './AdminScreen';
import { AdminSuspensionsScreen } from './AdminSuspensionsScreen';
import { AdminReportCaseScreen } from './queue/AdminReportCaseScreen';
import { AdminReportsScreen } from './queue/AdminReportsScreen';
import { ReportScreen } from './report/ReportScreen';
import { SuspensionSheet } from './SuspensionSheet';

declare global {
  interface AppRoutes {
    Report: ReportTarget;
    Admin: undefined;
    AdminReports: undefined;
    AdminReportCase: { caseId: string };
    AdminSuspensions: undefined;
    AdminActions: undefined;
  }
}

export const adminFeature: Feature = {
  screens: {
    Report: { component: ReportScreen, options: MODAL_OPTIONS },
    Admin: { component: AdminScreen },
    AdminReports: { component: AdminReportsScreen },
    AdminReportCase: { component: AdminReportCaseScreen },
    AdminSuspensions: { component: AdminSuspensionsScreen },
    AdminActions: { component: AdminActionsScreen },
  },
  SessionTasks: SuspensionSheet,
};
