import { getReportCaseId } from '@fineweight/core/admin/report';
import { createId } from '@fineweight/core/common/id';
import { resolveReportCase, submitReport } from '../src/admin';
import { firestore } from '../src/common/firebase';
import { saveComment } from '../src/community';
import { invokeAs } from './invokeAs';

/** Adds a comment as `uid` and returns its id. */
export async function addComment(uid, postId, body = 'Test comment') {
  const commentId = createId();
  await invokeAs(uid, saveComment, { postId, commentId, body });
  return commentId;
}

export function reportAs(uid, target, reason = 'spam') {
  return invokeAs(uid, submitReport, { target, fields: { reason, details: '' } });
}

export function resolveAs(uid, target, resolution, actionId = createId()) {
  return invokeAs(uid, resolveReportCase, { actionId, caseId: getReportCaseId(target), resolution });
}

export async function readCollection(path) {
  return (await firestore.collection(path).get()).docs.map((document) => document.data());
}
