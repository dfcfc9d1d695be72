import { randomUUID } from 'node:crypto';

import { assertEmulatorEnvironment } from '../dev/emulatorEnvironment';

assertEmulatorEnvironment();

// The emulators keep a separate database for each project id, so test files run in parallel without interference.
process.env.GCLOUD_PROJECT = `demo-test-${randomUUID().slice(0, 8)}`;
delete process.env.FIREBASE_CONFIG;

// An emulator that was started with `--import`, as by `npm run dev`, fills every new project with the imported data.
const databaseUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/databases/(default)`;
const response = await fetch(`${databaseUrl}/documents`, { method: 'DELETE' });
if (!response.ok) throw new Error(`Clearing ${databaseUrl} failed with status ${response.status}.`);
