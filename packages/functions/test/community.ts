import type { Resolution } from '@fineweight/core/admin/moderation';
import type { ReportTarget } from '@fineweight/core/admin/report';

import { getReportCaseId } from '@fineweight/core/admin/report';
import { createId } from '@fineweight/core/common/id';
import { resolveReportCase, submitReport } from '../src/admin';
import { firestore } from '../src/common/firebase';
import { saveComment } from '../src/community';
import { invokeAs } from './invokeAs';

/** Adds a comment as `uid` and returns its id. */
export async function addComment(uid: string, postId: string, body = 'Test comment') {
  const commentId = createId();
  await invokeAs(uid, saveComment, { postId, commentId, body });
  return commentId;
}

export function reportAs(uid: string, target: ReportTarget, reason = 'spam') {
  return invokeAs(uid, submitReport, { target, fields: { reason, details: '' } });
}

export function resolveAs(uid: string, target: ReportTarget, resolution: Resolution, actionId = createId()) {
  return invokeAs(uid, resolveReportCase, { actionId, caseId: getReportCaseId(target), resolution });
}

export async function readCollection(path: string) {
  return (await firestore.collection(path).get()).docs.map((document) => document.data());
}
