import { setTimeout } from 'node:timers/promises';
import { execa } from 'execa';

import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  getEmulatorFunctionsUrl,
} from '@fineweight/core/dev/emulators';
import { requireCommand, requireFirebaseCli, requireFreePorts } from './prerequisites';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 500;
const LOG_FILE = 'emulators.log';

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  NO_UPDATE_NOTIFIER: '1',
};

/** The variables that point firebase-admin and the rules tests at the emulators. */
export const CLIENT_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
};

export interface RunningEmulators {
  /** Shuts the emulators down cleanly, which exports their data when a data directory is set. */
  stop: () => Promise<void>;
}

export async function areFunctionsReady(): Promise<boolean> {
  const response = await fetch(`${getEmulatorFunctionsUrl()}/getHealth`).catch(() => null);
  return response?.ok ?? false;
}

/** Builds the dev functions and starts the emulators. Their data is discarded unless `dataDirectory` is given. */
export async function startEmulators(dataDirectory?: string): Promise<RunningEmulators> {
  await Promise.all([
    requireCommand('java', '-version', 'Java is missing. The Firestore emulator needs Java 17 or later.'),
    requireFirebaseCli(),
    requireFreePorts(EMULATOR_PORTS),
  ]);
  await execa('tsx', ['packages/functions/scripts/build.ts', 'dev'], { preferLocal: true, stdio: 'inherit' });

  const cliArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    '--config=firebase.dev.json',
    `--project=${EMULATOR_PROJECT_ID}`,
    ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ];
  // A separate process group receives one SIGINT, from `stop`. A second one would skip the export.
  const emulators = execa('firebase', cliArguments, {
    env: CLI_ENVIRONMENT,
    detached: true,
    reject: false,
    buffer: false,
    forceKillAfterDelay: false,
    stdin: 'ignore',
    stdout: { file: LOG_FILE },
    stderr: 'inherit',
  });
  let hasExited = false;
  const exit = emulators.then(() => {
    hasExited = true;
  });

  let isStopping = false;
  async function stopEmulators(): Promise<void> {
    if (!isStopping) emulators.kill('SIGINT');
    isStopping = true;
    await exit;
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopEmulators().then(() => process.exit(130)));
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await areFunctionsReady())) {
    if (hasExited || Date.now() > deadline) {
      await stopEmulators();
      throw new Error(`The emulators did not start. See ${LOG_FILE}.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { stop: stopEmulators };
}

export async function seedEmulators(): Promise<void> {
  await execa('tsx', ['packages/functions/dev/seed/index.ts'], {
    env: CLIENT_ENVIRONMENT,
    preferLocal: true,
    stdio: 'inherit',
  });
}
