import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { ReportReason, ReportTargetType } from './report';

/** `suspend` also removes the reported content. */
export const RESOLUTIONS = ['dismiss', 'remove', 'suspend'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

/** One entry of the audit log. */
export interface ModerationAction {
  id: string;
  type: Resolution | 'liftSuspension';
  adminId: string;
  ownerId: string;
  targetType: ReportTargetType;
  targetId: string;
  /** The most frequently reported reason. Null for `liftSuspension`. */
  reason: ReportReason | null;
  createdAt: EpochMs;
}

/** Lists a suspended user for admins, who cannot read `users/{uid}`. The id is the uid. */
export interface Suspension {
  id: string;
  reason: ReportReason;
  createdAt: EpochMs;
}

export const MODERATION_ACTIONS_PATH = 'moderationActions';
export const SUSPENSIONS_PATH = 'suspensions';

export function getModerationActionPath(actionId: string): DocumentPath<ModerationAction> {
  return `${MODERATION_ACTIONS_PATH}/${actionId}`;
}

export function getSuspensionPath(uid: string): DocumentPath<Suspension> {
  return `${SUSPENSIONS_PATH}/${uid}`;
}
