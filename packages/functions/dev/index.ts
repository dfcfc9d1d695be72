import type { HttpsFunction } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { onRequest } from 'firebase-functions/https';

import * as functions from './functions';

export * from './functions';

const exportedFunctions: Record<string, unknown> = functions;

const getHealth: HttpsFunction = onRequest((_request, response) => {
  response.json({ isReady: true });
});

/** The emulator does not fire schedules. This runs every export named `…Job`, or only the one in `?name=`. */
const runJobs: HttpsFunction = onRequest(async (request, response) => {
  const jobNames = Object.keys(exportedFunctions)
    .filter((name) => name.endsWith('Job'))
    .filter((name) => !request.query.name || name === request.query.name);
  for (const name of jobNames) {
    await (exportedFunctions[name] as ScheduleFunction).run({ scheduleTime: new Date().toISOString() });
  }
  response.json({ jobNames });
});

const handlers: Record<string, unknown> = { ...functions, getHealth, runJobs };

/**
 * Serves `/routeRequest/<name>` with the function of that name. The emulator starts separate processes for each
 * function, so calling them through this one saves a cold start and about 150 MB for each.
 */
export const routeRequest = onRequest({ timeoutSeconds: 540 }, async (request, response) => {
  const handler = handlers[request.path.slice(1)] as HttpsFunction | undefined;
  if (handler) await handler(request, response);
  else response.sendStatus(404);
});
