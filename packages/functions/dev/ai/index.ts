import { createAiFunctions } from '../../src/ai/createAiFunctions';
import { fakeAiModel } from '../../test/fakeAiModel';

export const { getAiStatus, identifyItem, getPriceGuidance, checkCounterfeit, deleteAiRequest } = createAiFunctions(
  () => fakeAiModel,
);
