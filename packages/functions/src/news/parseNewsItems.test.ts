import { describe, expect, it } from 'vitest';

import { createRssFeed } from '../../test/feeds';
import { MAX_ITEMS_PER_FEED, parseNewsItems } from './parseNewsItems';

const FEED = { source: 'Test source', url: 'https://news.test/feed' };
const NOW = Date.now();

function parseItem(overrides) {
  return parseNewsItems(createRssFeed([overrides]), FEED, NOW)[0];
}

describe('parseNewsItems', () => {
  it('reads an Atom entry, with its alternate link and its plain-text title', () => {
    const feedText = `<feed xmlns="http://www.w3.org/2005/Atom"><id>f</id><title>F</title><entry>
      <id>1</id><title>Gold &lt;b&gt; silver</title><updated>2020-01-02T03:04:05Z</updated>
      <link rel="enclosure" href="https://news.test/1.mp3"/><link href="/1"/>
      <content type="html">&lt;p&gt;Body&lt;/p&gt;</content></entry></feed>`;
    expect(parseNewsItems(feedText, FEED, NOW)).toMatchObject([
      {
        title: 'Gold <b> silver',
        source: 'Test source',
        summary: 'Body',
        url: 'https://news.test/1',
        publishedAt: Date.parse('2020-01-02T03:04:05Z'),
      },
    ]);
  });

  it('reads an RSS 1.0 item with a Dublin Core date', () => {
    const feedText = `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
      xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>F</title></channel>
      <item><title>Old format</title><link>https://news.test/1</link><dc:date>2020-01-02T00:00:00-07:00</dc:date></item>
      </rdf:RDF>`;
    expect(parseNewsItems(feedText, FEED, NOW)).toMatchObject([
      { title: 'Old format', publishedAt: Date.parse('2020-01-02T07:00:00Z') },
    ]);
  });

  it('reduces a summary to paragraphs of plain text', () => {
    const description = `<h2>Lead</h2><img src="x" alt="Picture"><script>run()</script>
      <p>Gold &amp; <a href="https://x.test">silver</a>&nbsp;rose.</p><p>The post A appeared first on B.</p>`;
    expect(parseItem({ description }).summary).toBe('Lead\n\nGold & silver rose.');
  });

  it('shortens a long summary', () => {
    expect(parseItem({ description: 'word '.repeat(50_000) }).summary).toMatch(/^.{1100,1199}…$/);
  });

  it.each([
    ['a javascript link', { link: 'javascript:void(0)' }],
    ['a mailto link', { link: 'mailto:editor@news.test' }],
    ['no link', { link: null }],
    ['no title', { title: null }],
    ['no date', { pubDate: null }],
    ['an unreadable date', { pubDate: 'soon' }],
  ])('skips an entry with %s', (_name, overrides) => {
    expect(parseItem(overrides)).toBeUndefined();
  });

  it('gives one id to variants of a link', () => {
    const variant = parseItem({ link: 'http://www.news.test/story/?utm_source=feed#top' });
    expect(variant.id).toBe(parseItem({ link: 'https://news.test/story' }).id);
  });

  it('gives different ids to links that differ in their query', () => {
    expect(parseItem({ link: 'https://news.test/?p=1' }).id).not.toBe(parseItem({ link: 'https://news.test/?p=2' }).id);
  });

  it('caps a future date at the current time', () => {
    expect(parseItem({ pubDate: '1 Jan 2999 00:00:00 GMT' }).publishedAt).toBe(NOW);
  });

  it('keeps the newest items of a long feed in any order', () => {
    const entries = Array.from({ length: 100 }, (_, index) => ({ pubDate: new Date(2020, 0, index).toUTCString() }));
    const items = parseNewsItems(createRssFeed(entries), FEED, NOW);
    expect([items.length, items[0].title]).toEqual([MAX_ITEMS_PER_FEED, 'Story 99']);
  });
});
