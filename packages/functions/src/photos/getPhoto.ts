import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { photoIdSchema, RENDITIONS } from '@fineweight/core/photos/photoUrl';
import { readRendition } from './photoStorage';

/** The bytes under an id never change. `private` keeps them out of shared caches. */
const CACHE_CONTROL = 'private, max-age=31536000, immutable';

const querySchema = z.object({ id: photoIdSchema, rendition: z.enum(RENDITIONS).default('full') });

export const getPhoto = onRequest(async (request, response) => {
  if (!['GET', 'HEAD'].includes(request.method)) {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const { data: query } = querySchema.safeParse(request.query);
  const jpegBytes = query && (await readRendition(query.id, query.rendition));
  if (!jpegBytes) {
    response.set('Cache-Control', 'no-store').sendStatus(404);
    return;
  }
  response
    .set({ 'Content-Type': 'image/jpeg', 'Cache-Control': CACHE_CONTROL, 'X-Content-Type-Options': 'nosniff' })
    .send(Buffer.from(jpegBytes));
});
