import type { ReportFields, ReportTarget } from '@fineweight/core/admin/report';
import type { TestLogin } from '../testLogins';
import type { SamplePost } from './samplePosts';

import { getReportCaseId, getReportCasePath, getReportId, getReportPath } from '@fineweight/core/admin/report';
import { HOUR_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { getCommentPath, getLikePath, getPostPath } from '@fineweight/core/community/post';
import { recordReport } from '../../src/admin/submitReport';
import { deleteDocumentTree } from '../../src/common/deleteDocumentTree';
import { firestore, getReference } from '../../src/common/firebase';
import { storePosts } from '../storePosts';
import { SAMPLE_MEMBERS, TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';
import { storeSamplePhoto } from './samplePhotos';
import { SAMPLE_POSTS, SAMPLE_SCAM_POST } from './samplePosts';

const COMMENT_INTERVAL_MS = 25 * MINUTE_MS;

async function seedPost(postId: string, samplePost: SamplePost): Promise<void> {
  const { author, category, ageHours, body, pictures = [], likedBy = [], comments = [] } = samplePost;
  const documentPath = getPostPath(postId);
  const createdAt = Date.now() - ageHours * HOUR_MS;
  await deleteDocumentTree(documentPath);
  const photoUrls = await Promise.all(
    pictures.map((picture) => storeSamplePhoto({ ...picture, uid: author.uid, documentPath })),
  );
  await storePosts(author.uid, [
    { id: postId, category, body, photoUrls, likeCount: likedBy.length, commentCount: comments.length, createdAt },
  ]);

  const batch = firestore.batch();
  for (const { uid } of likedBy) batch.set(getReference(getLikePath(postId, uid)), { postId, userId: uid, createdAt });
  for (const [index, [{ uid }, commentBody]] of comments.entries()) {
    const id = getSampleId(`comment/${postId}/${index}`);
    batch.set(getReference(getCommentPath(postId, id)), {
      id,
      postId,
      authorId: uid,
      body: commentBody,
      createdAt: createdAt + (index + 1) * COMMENT_INTERVAL_MS,
      editedAt: null,
    });
  }
  await batch.commit();
}

async function seedReports(
  target: ReportTarget,
  reports: [reporter: TestLogin, fields: ReportFields][],
): Promise<void> {
  const caseId = getReportCaseId(target);
  await getReference(getReportCasePath(caseId)).delete();
  for (const [{ uid }, fields] of reports) {
    await getReference(getReportPath(getReportId(caseId, uid))).delete();
    await firestore.runTransaction((transaction) => recordReport(transaction, uid, target, fields));
  }
}

export async function seedCommunity(): Promise<void> {
  await Promise.all(SAMPLE_POSTS.map((samplePost, index) => seedPost(getSampleId(`post/${index}`), samplePost)));

  const scamPostId = getSampleId('post/scam');
  await seedPost(scamPostId, SAMPLE_SCAM_POST);
  await seedReports({ targetType: 'post', targetId: scamPostId }, [
    [
      TEST_LOGINS.free,
      { reason: 'scam', details: 'Nobody sells gold 30% under spot, and gift cards are untraceable.' },
    ],
    [SAMPLE_MEMBERS.barHound, { reason: 'scam', details: '' }],
    [SAMPLE_MEMBERS.sovereignFan, { reason: 'spam', details: 'They sent me the same text in a message.' }],
  ]);
  await seedReports({ targetType: 'listing', targetId: getSampleId('listing/3') }, [
    [SAMPLE_MEMBERS.sovereignFan, { reason: 'counterfeit', details: "The assay card doesn't look like mine." }],
  ]);
}
