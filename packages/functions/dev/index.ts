import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { onRequest } from 'firebase-functions/https';

import * as functions from './functions';

export * from './functions';

export const getHealth = onRequest((_request, response) => {
  response.json({ isReady: true });
});

/** The emulator does not fire schedules. This runs every export named `…Job`, or only the one in `?name=`. */
export const runJobs = onRequest(async (request, response) => {
  const exportedFunctions: Record<string, unknown> = functions;
  const jobNames = Object.keys(exportedFunctions)
    .filter((name) => name.endsWith('Job'))
    .filter((name) => !request.query.name || name === request.query.name);
  for (const name of jobNames) {
    await (exportedFunctions[name] as ScheduleFunction).run({ scheduleTime: new Date().toISOString() });
  }
  response.json({ jobNames });
});
