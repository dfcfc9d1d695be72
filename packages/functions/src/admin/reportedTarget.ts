import type { ReportedContent, ReportTarget } from '@fineweight/core/admin/report';
import type { PostStatus } from '@fineweight/core/community/post';
import type { Transaction } from 'firebase-admin/firestore';

import { getUserPath } from '@fineweight/core/auth/user';
import { getCommentPath, getPostPath } from '@fineweight/core/community/post';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { getReference, readDocument } from '../common/firebase';
import { deleteCommentDocument } from '../community/comments';
import { hideListing, removeListing, restoreListing } from '../marketplace/listingStatus';

/** A reported target, with the operations that its type and current status allow. Each writes in the transaction. */
export interface ReportedTarget {
  ownerId: string;
  content: ReportedContent | null;
  hide?: () => void;
  restore?: () => void;
  remove?: () => void;
}

async function readPostTarget(transaction: Transaction, postId: string): Promise<ReportedTarget | null> {
  const post = await readDocument(getPostPath(postId), transaction);
  if (!post || post.status === 'removed') return null;
  const setStatus = (status: PostStatus): void =>
    void transaction.update(getReference(getPostPath(postId)), { status });
  return {
    ownerId: post.authorId,
    content: { title: null, body: post.body, photoUrls: post.photoUrls },
    hide: post.status === 'active' ? () => setStatus('hidden') : undefined,
    restore: post.status === 'hidden' ? () => setStatus('active') : undefined,
    remove: () => setStatus('removed'),
  };
}

async function readListingTarget(transaction: Transaction, listingId: string): Promise<ReportedTarget | null> {
  const listing = await readDocument(getListingPath(listingId), transaction);
  if (!listing || listing.status === 'removed') return null;
  return {
    ownerId: listing.sellerId,
    content: { title: listing.title, body: listing.description, photoUrls: listing.photoUrls },
    hide: listing.status === 'active' ? () => hideListing(transaction, listing) : undefined,
    restore: listing.statusReason === 'reports' ? () => restoreListing(transaction, listing) : undefined,
    remove: () => removeListing(transaction, listing, 'moderator'),
  };
}

async function readCommentTarget(
  transaction: Transaction,
  postId: string,
  commentId: string,
): Promise<ReportedTarget | null> {
  const comment = await readDocument(getCommentPath(postId, commentId), transaction);
  if (!comment) return null;
  return {
    ownerId: comment.authorId,
    content: { title: null, body: comment.body, photoUrls: [] },
    remove: () => deleteCommentDocument(transaction, comment),
  };
}

async function readUserTarget(transaction: Transaction, uid: string): Promise<ReportedTarget | null> {
  const user = await readDocument(getUserPath(uid), transaction);
  return user && user.status !== 'deleted' ? { ownerId: uid, content: null } : null;
}

/** Returns null when the target is deleted or removed. */
export function readReportedTarget(transaction: Transaction, target: ReportTarget): Promise<ReportedTarget | null> {
  switch (target.targetType) {
    case 'post':
      return readPostTarget(transaction, target.targetId);
    case 'listing':
      return readListingTarget(transaction, target.targetId);
    case 'comment':
      return readCommentTarget(transaction, target.postId, target.targetId);
    case 'user':
      return readUserTarget(transaction, target.targetId);
  }
}
