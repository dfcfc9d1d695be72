import { resolveReportCaseContract } from '@fineweight/core/admin/contracts';
import { createOpenReportsQuery } from '@fineweight/core/admin/queries';
import { getRankedReasons, getReportCasePath, getReportPath } from '@fineweight/core/admin/report';
import { getUserPath } from '@fineweight/core/auth/user';
import { AppError } from '@fineweight/core/common/appError';
import { runQuery } from '../common/buildQuery';
import { defineAdminCallable } from '../common/callable';
import { getReference, readDocument } from '../common/firebase';
import { runModerationAction } from './moderationActions';
import { readReportedTarget } from './reportedTarget';
import { suspendUser } from './suspensions';

export const resolveReportCase = defineAdminCallable(
  resolveReportCaseContract,
  (admin, { actionId, caseId, resolution }) =>
    runModerationAction(actionId, admin.uid, async (transaction) => {
      const reportCase = await readDocument(getReportCasePath(caseId), transaction);
      if (!reportCase) throw new AppError('conflict', `Case ${caseId} is not open.`);
      const { target, ownerId } = reportCase;
      if (resolution === 'remove' && target.targetType === 'user') {
        throw new AppError('invalidRequest', 'The resolution of a user case must be dismiss or suspend.');
      }

      // Every new report also writes the case, which this transaction has read, so the query needs no lock.
      const reports = await runQuery(createOpenReportsQuery(caseId));
      const reportedTarget = await readReportedTarget(transaction, target);
      const owner = await readDocument(getUserPath(ownerId), transaction);
      const reason = getRankedReasons(reportCase)[0]?.reason ?? 'other';

      if (resolution === 'dismiss') reportedTarget?.restore?.();
      else reportedTarget?.remove?.();
      if (resolution === 'suspend' && owner) suspendUser(transaction, owner, reason);

      const status = resolution === 'dismiss' ? 'dismissed' : 'actioned';
      for (const { id } of reports) transaction.update(getReference(getReportPath(id)), { status });
      transaction.delete(getReference(getReportCasePath(caseId)));
      return { type: resolution, ownerId, targetType: target.targetType, targetId: target.targetId, reason };
    }),
);
