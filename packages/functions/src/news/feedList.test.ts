import { describe, expect, it } from 'vitest';

import { parseFeedList } from './feedList';

describe('parseFeedList', () => {
  it("reads the operator's entries", () => {
    expect(parseFeedList('First Wire | https://a.test/rss?x=1; Second|http://b.test/atom;')).toEqual([
      { source: 'First Wire', url: 'https://a.test/rss?x=1' },
      { source: 'Second', url: 'http://b.test/atom' },
    ]);
  });

  it('selects the default feeds for a blank setting', () => {
    expect(parseFeedList(' ')).not.toHaveLength(0);
  });

  it.each(['https://a.test/rss', 'Source|ftp://a.test/rss'])('names the malformed entry %s', (entry) => {
    expect(() => parseFeedList(entry)).toThrow(entry);
  });
});
