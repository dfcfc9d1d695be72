import type { EpochMs } from '@fineweight/core/common/time';
import type { NewsItem } from '@fineweight/core/news/newsItem';
import type { AtomFeed } from 'feedsmith';
import type { Feed } from './feedList';

import { createHash } from 'node:crypto';
import { parseFeed } from 'feedsmith';

import { truncateText } from '../common/truncateText';
import { extractParagraphs } from './plainText';

export const MAX_ITEMS_PER_FEED = 30;

const MAX_TITLE_LENGTH = 200;
const MAX_SUMMARY_LENGTH = 1200;
const MAX_URL_LENGTH = 2000;
const TRACKING_PARAMETER_PATTERN = /^(utm_.*|fbclid|gclid)$/;

/** One entry of any feed format. */
interface FeedEntry {
  titleHtml?: string;
  summaryHtml?: string;
  link?: string;
  date?: string;
}

/** Atom text is plain unless its type says otherwise. */
function convertAtomTextToHtml(text: AtomFeed.Content | undefined): string | undefined {
  return text?.type?.includes('html') ? text.value : text?.value?.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function parseEntries(feedText: string): FeedEntry[] {
  const { format, feed } = parseFeed(feedText);
  switch (format) {
    case 'rss':
      return (feed.items ?? []).map((item) => ({
        titleHtml: item.title,
        summaryHtml: item.description ?? item.content?.encoded,
        link: item.link ?? (item.guid?.value?.startsWith('http') ? item.guid.value : undefined),
        date: item.pubDate ?? item.dc?.dates?.[0],
      }));
    case 'rdf':
      return (feed.items ?? []).map((item) => ({
        titleHtml: item.title,
        summaryHtml: item.description ?? item.content?.encoded,
        link: item.link,
        date: item.dc?.dates?.[0],
      }));
    case 'atom':
      return (feed.entries ?? []).map((entry) => ({
        titleHtml: convertAtomTextToHtml(entry.title),
        summaryHtml: convertAtomTextToHtml(entry.summary ?? entry.content),
        link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
        date: entry.published ?? entry.updated,
      }));
    default:
      throw new Error(`The feed format ${format} is not RSS or Atom.`);
  }
}

/** Resolves a relative link and removes tracking parameters. Returns null for any scheme but http(s). */
function normalizeLink(link: string | undefined, feedUrl: string): URL | null {
  if (!link || link.length > MAX_URL_LENGTH || !URL.canParse(link, feedUrl)) return null;
  const url = new URL(link, feedUrl);
  const trackingNames = [...url.searchParams.keys()].filter((name) => TRACKING_PARAMETER_PATTERN.test(name));
  for (const name of trackingNames) url.searchParams.delete(name);
  return ['http:', 'https:'].includes(url.protocol) ? url : null;
}

/** The same article has the same id in every feed and run, whatever its scheme, `www.` prefix or fragment. */
function getItemId({ host, pathname, search }: URL): string {
  const address = host.replace(/^www\./, '') + pathname.replace(/\/$/, '') + search;
  return createHash('sha256').update(address).digest('hex').slice(0, 32);
}

/** A date without a time zone is read as the server's, which is UTC. Returns NaN for an unreadable date. */
function parseEntryTime({ date = '' }: FeedEntry): EpochMs {
  return Date.parse(date);
}

function createNewsItem(entry: FeedEntry, feed: Feed, now: EpochMs): NewsItem | null {
  const url = normalizeLink(entry.link, feed.url);
  const title = extractParagraphs(entry.titleHtml ?? '').join(' ');
  if (!url || !title) return null;
  return {
    id: getItemId(url),
    title: truncateText(title, MAX_TITLE_LENGTH),
    source: feed.source,
    summary: truncateText(extractParagraphs(entry.summaryHtml ?? '').join('\n\n'), MAX_SUMMARY_LENGTH),
    url: url.href,
    // A date in the future would pin the item to the top of the list.
    publishedAt: Math.min(parseEntryTime(entry), now),
  };
}

/** Returns the feed's newest items. An entry without a title, a date or an http(s) link is skipped. */
export function parseNewsItems(feedText: string, feed: Feed, now: EpochMs): NewsItem[] {
  return parseEntries(feedText)
    .filter((entry) => !Number.isNaN(parseEntryTime(entry)))
    .sort((a, b) => parseEntryTime(b) - parseEntryTime(a))
    .slice(0, MAX_ITEMS_PER_FEED)
    .flatMap((entry) => createNewsItem(entry, feed, now) ?? []);
}
