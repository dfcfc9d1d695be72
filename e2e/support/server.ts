import { createId } from '@fineweight/core/common/id';
import { getEmulatorFunctionsUrl } from '@fineweight/core/dev/emulators';
import { createHoldingRecord } from '@fineweight/core/portfolio/holdingMutation';
import { createTestHoldingFields, createTestPrices } from '@fineweight/core/test/fixtures';
import { assertEmulatorEnvironment } from '../../packages/functions/dev/emulatorEnvironment';
import { storeHoldings } from '../../packages/functions/dev/storeHoldings';
import { TEST_PASSWORD } from '../../packages/functions/dev/testLogins';
import { auth, firestore } from '../../packages/functions/src/common/firebase';
import { createTestUser } from '../../packages/functions/test/users';

assertEmulatorEnvironment();

export { auth, firestore };

/** Creates an onboarded account that can sign in. It takes the options of `createTestUser`. */
export async function createMember(options = {}) {
  const uid = await createTestUser(options);
  const email = `${uid}@example.com`;
  await auth.createUser({ uid, email, password: TEST_PASSWORD });
  return { uid, email };
}

/** Stores one holding for each set of field overrides and returns the records. */
export async function addHoldings(uid, fieldOverrides) {
  const records = fieldOverrides.map((overrides) =>
    createHoldingRecord(createId(), createTestHoldingFields(overrides), Date.now()),
  );
  await storeHoldings(uid, records);
  return records;
}

/** Stores the test prices and rates, with the given USD prices by metal in place of the defaults. */
export async function setSpotPrices(spotUsd = {}) {
  const { spotPrices, fxRates } = createTestPrices(spotUsd);
  const batch = firestore.batch();
  for (const { change24hPct, ...spotPrice } of Object.values(spotPrices)) {
    const reference = firestore.doc(`spotPrices/${spotPrice.metal}`);
    batch.set(reference, { change24hPct, ...(await reference.get()).data(), ...spotPrice });
  }
  for (const fxRate of Object.values(fxRates)) batch.set(firestore.doc(`fxRates/${fxRate.currency}`), fxRate);
  await batch.commit();
}

/** Runs one scheduled job of the dev entry, such as `refreshNewsJob`. */
export async function runJob(name) {
  const response = await fetch(`${getEmulatorFunctionsUrl()}/runJobs?name=${name}`);
  if (!response.ok) throw new Error(`Job ${name} failed with status ${response.status}.`);
}
