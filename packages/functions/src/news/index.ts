import { defineString } from 'firebase-functions/params';

import { parseFeedList } from './feedList';
import { createRefreshNewsJob } from './refreshNews';

const newsFeeds = defineString('NEWS_FEEDS', {
  default: '',
  description: 'RSS and Atom feeds as "Source|URL", separated by semicolons. Blank selects the default list.',
});

export const refreshNewsJob = createRefreshNewsJob(() => parseFeedList(newsFeeds.value()));
