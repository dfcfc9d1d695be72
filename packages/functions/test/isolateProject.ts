import { randomUUID } from 'node:crypto';

import { assertEmulatorEnvironment } from '../dev/emulatorEnvironment';

assertEmulatorEnvironment();

// The emulators keep a separate database for each project id, so test files run in parallel without interference.
process.env.GCLOUD_PROJECT = `demo-test-${randomUUID().slice(0, 8)}`;
delete process.env.FIREBASE_CONFIG;
