import { z } from 'zod';

export interface Feed {
  /** The name that the app shows beside each headline. */
  source: string;
  url: string;
}

const DEFAULT_FEEDS: Feed[] = [
  { source: 'CoinNews', url: 'https://www.coinnews.net/feed/' },
  { source: 'CoinWeek', url: 'https://coinweek.com/feed/' },
  { source: 'Mining.com', url: 'https://www.mining.com/commodity/gold/feed/' },
  { source: 'Mining.com', url: 'https://www.mining.com/commodity/silver/feed/' },
  { source: 'Investing.com', url: 'https://www.investing.com/rss/commodities_Metals.rss' },
];

const feedSchema = z.object({ source: z.string().min(1).max(40), url: z.url({ protocol: /^https?$/ }) });

/** Parses `Source|URL` entries separated by semicolons. A blank setting selects the default feeds. */
export function parseFeedList(setting: string): Feed[] {
  const entries = setting.split(';').filter((entry) => entry.trim());
  if (entries.length === 0) return DEFAULT_FEEDS;
  return entries.map((entry) => {
    const [source, url] = entry.split('|').map((part) => part.trim());
    const result = feedSchema.safeParse({ source, url });
    if (!result.success) throw new Error(`The NEWS_FEEDS entry "${entry}" must be "Source|URL" with an http(s) URL.`);
    return result.data;
  });
}
