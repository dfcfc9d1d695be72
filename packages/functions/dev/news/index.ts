import { onRequest } from 'firebase-functions/https';

import { createRefreshNewsJob } from '../../src/news/refreshNews';
import { getSampleFeeds } from './sampleFeeds';
import { SAMPLE_STORIES } from './sampleStories';

export const refreshNewsJob = createRefreshNewsJob(getSampleFeeds);

/** The page that a sample story links to. */
export const getSampleArticle = onRequest({ cors: true }, (request, response) => {
  const story = SAMPLE_STORIES[Number(request.query.index)];
  if (!story) {
    response.sendStatus(404);
    return;
  }
  response.send(`<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <body style="background: #fff; color: #222; font: 18px/1.6 Georgia, serif; margin: 24px">
      <small>${story.source}</small>
      <h1 style="font-size: 28px; line-height: 1.2">${story.title}</h1>
      ${story.paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('')}
      <p><em>This is an invented sample article.</em></p>
    </body>`);
});
