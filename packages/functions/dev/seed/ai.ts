import { getAiRequestPath } from '@fineweight/core/ai/aiRequest';
import { createTestMeasurements } from '@fineweight/core/test/aiFixtures';
import { invokeAs } from '../../test/invokeAs';
import { checkCounterfeit, getPriceGuidance, identifyItem } from '../ai';
import { TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';
import { storeSamplePhoto } from './samplePhotos';

function storeCoinPhoto(uid: string, requestId: string, variant: number): Promise<string> {
  const documentPath = getAiRequestPath(uid, requestId);
  return storeSamplePhoto({ uid, documentPath, metal: 'gold', form: 'coin', label: 'Sample coin 1 oz', variant });
}

/** Runs the real callables on the fake model. A fixed request id makes a second run a no-op. */
export async function seedAi(): Promise<void> {
  const { uid } = TEST_LOGINS.free;
  const identifyId = getSampleId('aiRequest/identify');
  await invokeAs(uid, identifyItem, { requestId: identifyId, photoUrls: [await storeCoinPhoto(uid, identifyId, 0)] });

  await invokeAs(uid, getPriceGuidance, {
    requestId: getSampleId('aiRequest/price'),
    description: '2 Gold Maple Leaf coins, 1 oz, in capsules',
    currency: 'USD',
  });

  const counterfeitId = getSampleId('aiRequest/counterfeit');
  await invokeAs(uid, checkCounterfeit, {
    requestId: counterfeitId,
    photoUrls: [await storeCoinPhoto(uid, counterfeitId, 3)],
    measurements: createTestMeasurements({ weightGrams: '33.91', thicknessMm: '4.9' }),
  });
}
