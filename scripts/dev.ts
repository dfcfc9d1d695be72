// Starts the emulators, the scheduled jobs, Metro and the browser preview. `--lan` also serves an iPhone.
import { existsSync, mkdirSync } from 'node:fs';
import { setInterval } from 'node:timers';
import concurrently from 'concurrently';

import { MINUTE_MS } from '@fineweight/core/common/time';
import { getEmulatorFunctionsUrl } from '@fineweight/core/dev/emulators';
import { TEST_LOGINS, TEST_PASSWORD } from '../packages/functions/dev/testLogins';
import { seedEmulators, startEmulators } from './emulators';
import { forwardEmulatorsToLan } from './forwardEmulatorsToLan';
import { requireFreePorts } from './prerequisites';

const DATA_DIRECTORY = '.emulator-data';
const PORTS = { Metro: 8081, preview: 5173 };

async function runJobs(): Promise<void> {
  const response = await fetch(`${getEmulatorFunctionsUrl()}/runJobs`).catch(() => null);
  if (!response?.ok) console.error('A scheduled job failed. See emulators.log.');
}

await requireFreePorts(PORTS);
const isFirstRun = !existsSync(`${DATA_DIRECTORY}/firebase-export-metadata.json`);
mkdirSync(DATA_DIRECTORY, { recursive: true });

console.log('Starting the Firebase emulators (log: emulators.log)');
const emulators = await startEmulators(DATA_DIRECTORY);
try {
  if (isFirstRun) {
    console.log('Seeding sample data');
    await seedEmulators();
  }
  await runJobs();
  setInterval(runJobs, MINUTE_MS);
  if (process.argv.includes('--lan')) forwardEmulatorsToLan();

  const servers = concurrently(
    [
      { name: 'metro', command: `npm run -s start -w @fineweight/mobile -- --no-interactive --port ${PORTS.Metro}` },
      { name: 'preview', command: `npm run -s preview -w @fineweight/mobile -- --port ${PORTS.preview}` },
      { name: 'functions', command: 'npm run -s build -w @fineweight/functions -- dev --watch' },
    ],
    { killOthersOn: ['failure'] },
  );

  console.log(`\nPreview: http://127.0.0.1:${PORTS.preview}\nPhone:   npm run ios, or npm run android`);
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  for (const [kind, { email }] of Object.entries(TEST_LOGINS)) console.log(`  ${kind.padEnd(8)} ${email}`);
  console.log('Ctrl-C stops everything and saves the data.\n');

  await servers.result.catch(() => (process.exitCode = 1));
} finally {
  await emulators.stop();
}
process.exit();
