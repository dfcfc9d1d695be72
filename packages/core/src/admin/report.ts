import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

import { documentIdSchema, idSchema } from '../common/id';

/** This many open reports, each from a different user, hide a post or listing. */
export const AUTO_HIDE_REPORT_COUNT = 3;

/** A case accepts no further reports beyond this, so that one transaction can close them all. */
export const MAX_OPEN_REPORTS = 200;

export const MAX_REPORT_DETAILS_LENGTH = 500;

export const REPORT_REASONS = ['scam', 'counterfeit', 'harassment', 'offensive', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  scam: 'Scam or fraud',
  counterfeit: 'Fake or misdescribed item',
  harassment: 'Harassment',
  offensive: 'Offensive content',
  spam: 'Spam',
  other: 'Something else',
};

export const reportTargetSchema = z.discriminatedUnion('targetType', [
  z.object({ targetType: z.enum(['listing', 'post']), targetId: idSchema }),
  z.object({ targetType: z.literal('comment'), targetId: idSchema, postId: idSchema }),
  z.object({ targetType: z.literal('user'), targetId: documentIdSchema.max(128) }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportTargetType = ReportTarget['targetType'];

/** The word that users see for each target. */
export const REPORT_TARGET_NOUNS: Record<ReportTargetType, string> = {
  listing: 'listing',
  post: 'post',
  comment: 'comment',
  user: 'member',
};

export const reportFieldsSchema = z
  .object({
    reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
    details: z.string().trim().max(MAX_REPORT_DETAILS_LENGTH, 'Use at most 500 characters.'),
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    message: "Tell us what's wrong.",
  });
export type ReportFields = z.infer<typeof reportFieldsSchema>;

/** A user has at most one report for each target. */
export interface Report extends ReportFields {
  id: string;
  caseId: string;
  reporterId: string;
  ownerId: string;
  targetType: ReportTargetType;
  targetId: string;
  status: 'open' | 'actioned' | 'dismissed';
  createdAt: EpochMs;
}

export interface ReportedContent {
  /** Null for a post or comment. */
  title: string | null;
  body: string;
  photoUrls: string[];
}

/** The open reports of one target. The document exists until an admin resolves it. */
export interface ReportCase {
  id: string;
  target: ReportTarget;
  /** The author, the seller or the reported user. */
  ownerId: string;
  /** A copy from the latest report, which survives an edit or deletion by the owner. Null for a user. */
  content: ReportedContent | null;
  reportCount: number;
  /** Counts toward `AUTO_HIDE_REPORT_COUNT`. It excludes users whose earlier report of the target was resolved. */
  firstTimeReportCount: number;
  reasonCounts: Partial<Record<ReportReason, number>>;
  isHidden: boolean;
  openedAt: EpochMs;
}

export const REPORTS_PATH = 'reports';
export const REPORT_CASES_PATH = 'reportCases';

export function getReportCaseId(target: ReportTarget): string {
  // Clients choose comment ids, so one is unique only within its post.
  const targetKey = target.targetType === 'comment' ? `${target.postId}_${target.targetId}` : target.targetId;
  return `${target.targetType}_${targetKey}`;
}

export function getReportCasePath(caseId: string): DocumentPath<ReportCase> {
  return `${REPORT_CASES_PATH}/${caseId}`;
}

export function getReportId(caseId: string, reporterId: string): string {
  return `${caseId}_${reporterId}`;
}

export function getReportPath(reportId: string): DocumentPath<Report> {
  return `${REPORTS_PATH}/${reportId}`;
}

/** Returns the reasons given in a case, the most frequent first. */
export function getRankedReasons({ reasonCounts }: ReportCase): { reason: ReportReason; count: number }[] {
  return REPORT_REASONS.map((reason) => ({ reason, count: reasonCounts[reason] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}
