import type { ModerationAction } from '@fineweight/core/admin/moderation';
import type { ReportCase, ReportTargetType } from '@fineweight/core/admin/report';
import type { NotificationContent } from '@fineweight/core/notifications/notification';

import { REPORT_REASON_LABELS, REPORT_TARGET_NOUNS } from '@fineweight/core/admin/report';
import { sendNotification } from '../notifications/sendNotification';

function getTargetLink(targetType: ReportTargetType, targetId: string): NotificationContent['link'] {
  if (targetType === 'post') return { route: 'PostDetail', params: { postId: targetId } };
  if (targetType === 'listing') return { route: 'ListingDetail', params: { listingId: targetId } };
  return null;
}

function describeAction({ type, targetType, reason }: ModerationAction): { title: string; body: string } {
  const noun = REPORT_TARGET_NOUNS[targetType];
  const reasonText = reason ? `Reason: ${REPORT_REASON_LABELS[reason].toLowerCase()}.` : '';
  switch (type) {
    case 'dismiss':
      return { title: `Your ${noun} was reviewed`, body: 'A moderator checked the reports and found nothing wrong.' };
    case 'remove':
      return { title: `Your ${noun} was removed`, body: `A moderator removed it after a report. ${reasonText}` };
    case 'suspend':
      return { title: 'Your account is suspended', body: `A moderator suspended it after a report. ${reasonText}` };
    case 'liftSuspension':
      return { title: 'Your suspension is lifted', body: 'You can use everything in Fineweight again.' };
  }
}

export function notifyOwnerOfHiding({ id, ownerId, target, openedAt }: ReportCase): Promise<void> {
  return sendNotification(ownerId, {
    id: `hidden_${id}_${openedAt}`,
    category: 'account',
    title: `Your ${REPORT_TARGET_NOUNS[target.targetType]} is hidden for review`,
    body: "Several members reported it. We'll tell you what the moderator decides.",
    link: getTargetLink(target.targetType, target.targetId),
  });
}

export async function notifyOwnerOfAction(action: ModerationAction): Promise<void> {
  // A reported user could infer the reporter from a private conversation, and a dismissal changes nothing for them.
  if (action.type === 'dismiss' && action.targetType === 'user') return;
  await sendNotification(action.ownerId, {
    id: `moderation_${action.id}`,
    category: 'account',
    ...describeAction(action),
    link: getTargetLink(action.targetType, action.targetId),
  });
}
