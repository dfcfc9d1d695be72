import type { ReportCase, ReportFields, ReportTarget } from '@fineweight/core/admin/report';
import type { Transaction } from 'firebase-admin/firestore';
import type { RateLimit } from '../common/rateLimit';

import { submitReportContract } from '@fineweight/core/admin/contracts';
import {
  AUTO_HIDE_REPORT_COUNT,
  getReportCaseId,
  getReportCasePath,
  getReportId,
  getReportPath,
  MAX_OPEN_REPORTS,
} from '@fineweight/core/admin/report';
import { AppError } from '@fineweight/core/common/appError';
import { HOUR_MS } from '@fineweight/core/common/time';
import { readActiveUser } from '../common/activeUser';
import { defineCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { consumeRateLimit } from '../common/rateLimit';
import { notifyOwnerOfHiding } from './moderationNotifications';
import { readReportedTarget } from './reportedTarget';

export const REPORT_RATE_LIMIT: RateLimit = { name: 'submitReport', maxCount: 20, windowMs: HOUR_MS };

/** Adds the report to its target's case and returns the case. A repeat of an open report changes nothing. */
export async function recordReport(
  transaction: Transaction,
  reporterId: string,
  target: ReportTarget,
  fields: ReportFields,
): Promise<ReportCase> {
  const caseId = getReportCaseId(target);
  const reportId = getReportId(caseId, reporterId);
  await readActiveUser(reporterId, transaction);
  const reportedTarget = await readReportedTarget(transaction, target);
  if (!reportedTarget) throw new AppError('notFound', `The target of case ${caseId} is deleted or removed.`);
  const { ownerId, content } = reportedTarget;
  if (ownerId === reporterId) throw new AppError('forbidden', `User ${reporterId} owns the target of case ${caseId}.`);

  const storedCase = await readDocument(getReportCasePath(caseId), transaction);
  const earlierReport = await readDocument(getReportPath(reportId), transaction);
  if (storedCase && (earlierReport?.status === 'open' || storedCase.reportCount >= MAX_OPEN_REPORTS)) return storedCase;

  const now = Date.now();
  const firstTimeReportCount = (storedCase?.firstTimeReportCount ?? 0) + (earlierReport ? 0 : 1);
  const hide = firstTimeReportCount >= AUTO_HIDE_REPORT_COUNT ? reportedTarget.hide : undefined;
  const reportCase: ReportCase = {
    id: caseId,
    target,
    ownerId,
    content,
    reportCount: (storedCase?.reportCount ?? 0) + 1,
    firstTimeReportCount,
    reasonCounts: { ...storedCase?.reasonCounts, [fields.reason]: (storedCase?.reasonCounts[fields.reason] ?? 0) + 1 },
    isHidden: Boolean(hide ?? storedCase?.isHidden),
    openedAt: storedCase?.openedAt ?? now,
  };

  hide?.();
  transaction.set(getReference(getReportCasePath(caseId)), reportCase);
  transaction.set(getReference(getReportPath(reportId)), {
    ...fields,
    id: reportId,
    caseId,
    reporterId,
    ownerId,
    targetType: target.targetType,
    targetId: target.targetId,
    status: 'open',
    createdAt: now,
  });
  return reportCase;
}

export const submitReport = defineCallable(submitReportContract, async ({ uid }, { target, fields }) => {
  await consumeRateLimit(uid, REPORT_RATE_LIMIT);
  const reportCase = await firestore.runTransaction((transaction) => recordReport(transaction, uid, target, fields));
  if (reportCase.isHidden) await notifyOwnerOfHiding(reportCase);
  return null;
});
