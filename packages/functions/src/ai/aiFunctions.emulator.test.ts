import { beforeAll, describe, expect, it, vi } from 'vitest';

import { getAiRequestPath } from '@fineweight/core/ai/aiRequest';
import { createAiHistoryQuery } from '@fineweight/core/ai/queries';
import { AppError } from '@fineweight/core/common/appError';
import { createId } from '@fineweight/core/common/id';
import { DAY_MS } from '@fineweight/core/common/time';
import { getSpotPricePath } from '@fineweight/core/markets/prices';
import { createTestMeasurements } from '@fineweight/core/test/aiFixtures';
import { createTestPrices } from '@fineweight/core/test/fixtures';
import { createTestListing } from '@fineweight/core/test/listingFixtures';
import * as releaseFunctions from '.';
import { storeListings } from '../../dev/storeListings';
import { fakeAiModel } from '../../test/fakeAiModel';
import { invokeAs } from '../../test/invokeAs';
import { uploadTestPhoto } from '../../test/photos';
import { createTestUser } from '../../test/users';
import { readActiveUser } from '../common/activeUser';
import { runQuery } from '../common/buildQuery';
import { firestore } from '../common/firebase';
import { createAiFunctions } from './createAiFunctions';
import { RESERVATION_MS } from './runAiRequest';

vi.mock('firebase-functions/logger');

const functions = createAiFunctions(() => fakeAiModel);

function createFunctionsWith(modelMethods) {
  return createAiFunctions(() => ({ ...fakeAiModel, ...modelMethods }));
}

function requestPrice(uid, { getPriceGuidance } = functions, overrides = {}) {
  const request = { requestId: createId(), description: 'Gold Maple Leaf', currency: 'USD', ...overrides };
  return invokeAs(uid, getPriceGuidance, request);
}

async function readUsedCount(uid) {
  return (await readActiveUser(uid)).aiUsedThisMonth;
}

beforeAll(() => firestore.doc(getSpotPricePath('gold')).set(createTestPrices({ gold: '2000' }).spotPrices.gold));

describe('the quota', () => {
  it('counts a repeated request once and returns its stored result', async () => {
    const uid = await createTestUser({ aiUsedThisMonth: 4 });
    const request = await requestPrice(uid);
    expect(await requestPrice(uid, functions, { requestId: request.id })).toEqual(request);
    expect(await readUsedCount(uid)).toBe(5);
  });

  it.each([
    ['free', 5],
    ['premium', 100],
  ])('refuses a %s user after %i requests', async (plan, aiUsedThisMonth) => {
    const uid = await createTestUser({ plan, aiUsedThisMonth });
    await expect(requestPrice(uid)).rejects.toMatchObject({ code: 'aiLimitReached' });
  });

  it('starts a new period 30 days after the last', async () => {
    const aiPeriodStart = Date.now() - 31 * DAY_MS;
    const uid = await createTestUser({ aiUsedThisMonth: 5, aiPeriodStart });
    await requestPrice(uid);
    expect(await readActiveUser(uid)).toMatchObject({ aiUsedThisMonth: 1, aiPeriodStart: aiPeriodStart + 30 * DAY_MS });
  });

  it('leaves the last request available after a timeout', async () => {
    const uid = await createTestUser({ aiUsedThisMonth: 4 });
    const requestId = createId();
    const estimatePremium = () => Promise.reject(new AppError('aiTimeout', 'Test timeout.'));
    await expect(requestPrice(uid, createFunctionsWith({ estimatePremium }), { requestId })).rejects.toMatchObject({
      code: 'aiTimeout',
    });
    expect(await readUsedCount(uid)).toBe(4);
    expect(await requestPrice(uid, functions, { requestId })).toMatchObject({ status: 'done' });
  });

  it('releases the reservation of a function that died', async () => {
    const uid = await createTestUser({ aiUsedThisMonth: 4 });
    const abandonedRequest = { id: 'abandoned', status: 'pending', createdAt: Date.now() - RESERVATION_MS };
    await firestore.doc(getAiRequestPath(uid, abandonedRequest.id)).set(abandonedRequest);
    expect(await requestPrice(uid)).toMatchObject({ status: 'done' });
  });

  it('makes one model call and counts one for ten concurrent requests with one left', async () => {
    const uid = await createTestUser({ aiUsedThisMonth: 4 });
    const estimatePremium = vi.fn(fakeAiModel.estimatePremium);
    const countingFunctions = createFunctionsWith({ estimatePremium });
    await Promise.allSettled(Array.from({ length: 10 }, () => requestPrice(uid, countingFunctions)));
    expect(estimatePremium).toHaveBeenCalledOnce();
    expect(await readUsedCount(uid)).toBe(5);
  });

  it('does not count a description that names no item', async () => {
    const uid = await createTestUser();
    await expect(requestPrice(uid, functions, { description: 'zzz' })).rejects.toMatchObject({ code: 'aiRefused' });
    expect(await readUsedCount(uid)).toBe(0);
  });

  it('keeps a deleted result counted', async () => {
    const uid = await createTestUser();
    await invokeAs(uid, functions.deleteAiRequest, { requestId: (await requestPrice(uid)).id });
    expect(await runQuery(createAiHistoryQuery(uid))).toEqual([]);
    expect(await readUsedCount(uid)).toBe(1);
  });
});

it('prices an item from the stored spot price, beside its active listings', async () => {
  const maple = {
    title: 'Maple Leaf 2021',
    metal: 'gold',
    form: 'coin',
    quantity: 1,
    unitWeight: '1',
    weightUnit: 'ozt',
  };
  const activeListing = createTestListing({ ...maple, purity: '0.9999', askPrice: '2100', currency: 'USD' });
  await storeListings([activeListing, { ...activeListing, id: createId(), status: 'sold' }]);
  const { result } = await requestPrice(await createTestUser());
  expect(result).toMatchObject({ meltValue: '1999.8', lowPrice: '2039.796', comparables: [{ id: activeListing.id }] });
});

it("refuses another user's photo without calling the model", async () => {
  const [uid, otherUid] = await Promise.all([createTestUser(), createTestUser()]);
  const identifyItem = vi.fn();
  const request = { requestId: createId(), photoUrls: [await uploadTestPhoto(otherUid)] };
  await expect(invokeAs(uid, createFunctionsWith({ identifyItem }).identifyItem, request)).rejects.toMatchObject({
    code: 'photoUnavailable',
  });
  expect(identifyItem).not.toHaveBeenCalled();
});

it('flags a measurement although the model sees nothing wrong', async () => {
  const uid = await createTestUser();
  const { checkCounterfeit } = createFunctionsWith({ inspectPhotos: async () => ({ flags: [], confidence: 1 }) });
  const measurements = createTestMeasurements({ thicknessMm: '4.9' });
  const request = { requestId: createId(), photoUrls: [await uploadTestPhoto(uid)], measurements };
  expect((await invokeAs(uid, checkCounterfeit, request)).result.riskLevel).toBe('high');
});

it('is unavailable in a release with no model configured', async () => {
  const uid = await createTestUser();
  expect(await invokeAs(uid, releaseFunctions.getAiStatus, {})).toEqual({ isAvailable: false });
  await expect(requestPrice(uid, releaseFunctions)).rejects.toMatchObject({ code: 'aiUnavailable' });
});
