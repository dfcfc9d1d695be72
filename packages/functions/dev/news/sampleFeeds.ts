import type { AddressInfo } from 'node:net';
import type { Feed } from '../../src/news/feedList';

import { once } from 'node:events';
import { createServer } from 'node:http';
import { generateAtomFeed, generateRssFeed } from 'feedsmith';

import { MINUTE_MS } from '@fineweight/core/common/time';
import { getEmulatorFunctionsUrl } from '@fineweight/core/dev/emulators';
import { SAMPLE_SOURCES, SAMPLE_STORIES } from './sampleStories';

const STORY_INTERVAL_MS = 25 * MINUTE_MS;

function listEntries(source: string): { title: string; html: string; url: string; date: Date }[] {
  return SAMPLE_STORIES.map((story, index) => ({
    ...story,
    html: story.paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join(''),
    url: `${getEmulatorFunctionsUrl()}/getSampleArticle?index=${index}`,
    date: new Date(Date.now() - (index + 1) ** 2 * STORY_INTERVAL_MS),
  })).filter((story) => story.source === source);
}

function renderRssFeed(): string {
  return generateRssFeed({
    title: SAMPLE_SOURCES.rss,
    description: 'Invented stories.',
    items: listEntries(SAMPLE_SOURCES.rss).map(({ title, html, url, date }) => ({
      title,
      description: html,
      link: url,
      pubDate: date,
    })),
  });
}

function renderAtomFeed(): string {
  return generateAtomFeed({
    id: 'urn:fineweight:sample-feed',
    title: { value: SAMPLE_SOURCES.atom },
    updated: new Date(),
    entries: listEntries(SAMPLE_SOURCES.atom).map(({ title, html, url, date }) => ({
      id: url,
      title: { value: title },
      summary: { value: html, type: 'html' },
      links: [{ href: url }],
      updated: date,
    })),
  });
}

async function startFeedServer(): Promise<Feed[]> {
  const server = createServer((request, response) => {
    response.writeHead(200, { 'content-type': 'application/xml', connection: 'close' });
    response.end(request.url === '/atom' ? renderAtomFeed() : renderRssFeed());
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  return Object.entries(SAMPLE_SOURCES).map(([format, source]) => ({
    source,
    url: `http://127.0.0.1:${port}/${format}`,
  }));
}

let sampleFeeds: Promise<Feed[]> | undefined;

/**
 * Serves one RSS and one Atom feed on a loopback port of this process. An emulated function could not serve them,
 * because the emulator would queue it behind the job that requests it.
 */
export function getSampleFeeds(): Promise<Feed[]> {
  sampleFeeds ??= startFeedServer();
  return sampleFeeds;
}
