import { onSchedule } from 'firebase-functions/scheduler';

import { purgeDeletedAccounts } from './purgeDeletedAccounts';

export { deleteAccount } from './deleteAccount';

export const purgeDeletedAccountsJob = onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 840 }, () =>
  purgeDeletedAccounts(Date.now()),
);
