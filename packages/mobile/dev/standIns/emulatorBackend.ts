import type { Persistence } from 'firebase/auth';
import type { Backend } from '../../src/services/backend/backend';

import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, getEmulatorFunctionsUrl } from '@fineweight/core/dev/emulators';
import { createBackend } from '../../src/services/backend/backend';

export function createEmulatorBackend(host: string, persistence: Persistence): Backend {
  const backend = createBackend(
    { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' },
    getEmulatorFunctionsUrl(host),
    persistence,
  );
  connectAuthEmulator(backend.auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, EMULATOR_PORTS.firestore);
  return backend;
}
