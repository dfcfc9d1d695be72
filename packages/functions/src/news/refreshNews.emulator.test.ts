import { beforeEach, describe, expect, it } from 'vitest';

import { DAY_MS } from '@fineweight/core/common/time';
import { createRssFeed } from '../../test/feeds';
import { startLocalServer } from '../../test/localServer';
import { firestore } from '../common/firebase';
import { NEWS_RETENTION_MS, refreshNews } from './refreshNews';

const newsItems = firestore.collection('newsItems');

async function serveFeed(feedText) {
  return { source: 'Test source', url: await startLocalServer((_request, response) => response.end(feedText)) };
}

async function readTitles() {
  return (await newsItems.get()).docs.map((document) => document.get('title'));
}

async function readUpdateTimes() {
  return (await newsItems.get()).docs.map(({ id, updateTime }) => [id, updateTime]);
}

beforeEach(() => firestore.recursiveDelete(newsItems));

describe('refreshNews', () => {
  it('changes nothing on a second run', async () => {
    const feeds = [await serveFeed(createRssFeed([{}, { pubDate: '1 Jan 2999 00:00:00 GMT' }]))];
    await refreshNews(feeds, Date.now());
    const updateTimes = await readUpdateTimes();
    await refreshNews(feeds, Date.now() + DAY_MS);
    expect(updateTimes).toHaveLength(2);
    expect(await readUpdateTimes()).toEqual(updateTimes);
  });

  it('stores the other feeds when one is broken', async () => {
    await refreshNews([await serveFeed('<html>Not a feed'), await serveFeed(createRssFeed([{}]))], Date.now());
    expect(await readTitles()).toEqual(['Story 0']);
  });

  it.each([
    ['link', { title: 'Another headline' }],
    ['headline', { link: 'https://syndicate.test/copy' }],
  ])('stores one item when two feeds share a %s', async (_name, overrides) => {
    const pubDate = new Date().toUTCString();
    const feeds = [
      await serveFeed(createRssFeed([{ pubDate }])),
      await serveFeed(createRssFeed([{ pubDate, ...overrides }])),
    ];
    await refreshNews(feeds, Date.now());
    expect(await readTitles()).toEqual(['Story 0']);
  });

  it('deletes an expired item, even while its feed still lists it', async () => {
    const feeds = [await serveFeed(createRssFeed([{}]))];
    await refreshNews(feeds, Date.now());
    await refreshNews(feeds, Date.now() + NEWS_RETENTION_MS + DAY_MS);
    expect(await readTitles()).toEqual([]);
  });
});
