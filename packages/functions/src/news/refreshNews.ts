import type { EpochMs } from '@fineweight/core/common/time';
import type { NewsItem } from '@fineweight/core/news/newsItem';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import type { Feed } from './feedList';

import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { DAY_MS } from '@fineweight/core/common/time';
import { getNewsItemPath } from '@fineweight/core/news/newsItem';
import { createExpiredNewsQuery } from '@fineweight/core/news/queries';
import { drainQuery } from '../common/buildQuery';
import { firestore, getReference, readDocuments } from '../common/firebase';
import { downloadFeed } from './downloadFeed';
import { parseNewsItems } from './parseNewsItems';

export const NEWS_RETENTION_MS = 30 * DAY_MS;

async function readFeedItems(feed: Feed, now: EpochMs): Promise<NewsItem[]> {
  try {
    return parseNewsItems(await downloadFeed(feed.url), feed, now);
  } catch (error) {
    logger.warn(`Skipped the feed ${feed.url}: ${String(error)}`);
    return [];
  }
}

/** Keeps the first of items that share a link, or a headline and a day, as syndicated copies do. */
function removeDuplicateItems(items: NewsItem[]): NewsItem[] {
  const seenKeys = new Set<string>();
  return items.filter(({ id, title, publishedAt }) => {
    const headlineKey = `${Math.floor(publishedAt / DAY_MS)} ${title.toLowerCase()}`;
    const isDuplicate = seenKeys.has(id) || seenKeys.has(headlineKey);
    seenKeys.add(id).add(headlineKey);
    return !isDuplicate;
  });
}

async function storeNewItems(items: NewsItem[]): Promise<void> {
  const storedItems = await readDocuments(items.map(({ id }) => getNewsItemPath(id)));
  const storedIds = new Set(storedItems.map(({ id }) => id));
  const batch = firestore.batch();
  for (const item of items) {
    if (!storedIds.has(item.id)) batch.set(getReference(getNewsItemPath(item.id)), item);
  }
  await batch.commit();
}

/** Stores the feeds' new items and deletes expired ones. A feed that fails is logged and skipped. */
export async function refreshNews(feeds: Feed[], now: EpochMs): Promise<void> {
  const expiryTime = now - NEWS_RETENTION_MS;
  const itemsByFeed = await Promise.all(feeds.map((feed) => readFeedItems(feed, now)));
  await storeNewItems(removeDuplicateItems(itemsByFeed.flat().filter(({ publishedAt }) => publishedAt >= expiryTime)));
  await drainQuery(createExpiredNewsQuery(expiryTime), ({ ref }) => ref.delete());
}

export function createRefreshNewsJob(getFeeds: () => Feed[] | Promise<Feed[]>): ScheduleFunction {
  return onSchedule({ schedule: 'every 30 minutes', timeoutSeconds: 120 }, async () =>
    refreshNews(await getFeeds(), Date.now()),
  );
}
