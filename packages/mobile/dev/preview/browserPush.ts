import type { FakePush } from '../standIns/fakePush';

import { createFakePush } from '../standIns/fakePush';

/** The recording fake, exposed as `window.fakePush` for the console and the end-to-end tests. */
export const browserPush: FakePush = createFakePush();

Object.assign(window, { fakePush: browserPush });
