import type { ItemEstimate } from '@fineweight/core/ai/identifiedItem';
import type { AiModel } from '../src/ai/aiModel';

import sharp from 'sharp';

import { searchCatalog } from '@fineweight/core/catalog/catalog';
import { AppError } from '@fineweight/core/common/appError';
import { getSearchWords } from '@fineweight/core/common/searchText';

/** A photo narrower than this makes the fake time out, so that a test can cause a timeout through the app. */
export const TIMEOUT_PHOTO_WIDTH = 32;
const MIN_SHARP_PHOTO_WIDTH = 300;

/** Narrows the catalog word by word, skipping the words that match nothing. */
function findItem(text: string): ItemEstimate | null {
  let query = '';
  for (const word of getSearchWords(text)) {
    if (word.length > 2 && searchCatalog(`${query} ${word}`).length > 0) query += ` ${word}`;
  }
  const [product] = searchCatalog(query);
  if (!product) return null;
  const { id, name, metal, form, grossWeightGrams, purity } = product;
  return {
    productId: id,
    name,
    metal,
    form,
    year: null,
    grossWeightGrams: Number(grossWeightGrams),
    purity: Number(purity),
  };
}

async function readPhotoTraits([jpeg]: Uint8Array[]): Promise<{ isYellow: boolean; confidence: number }> {
  const { width } = await sharp(jpeg).metadata();
  if (width < TIMEOUT_PHOTO_WIDTH) throw new AppError('aiTimeout', 'The fake model timed out.');
  const centerPixels = await sharp(jpeg).resize(3, 3).raw().toBuffer();
  const [red = 0, , blue = 0] = centerPixels.subarray(12);
  return { isYellow: red > blue * 1.3, confidence: width < MIN_SHARP_PHOTO_WIDTH ? 0.35 : 0.92 };
}

/** Gives sample answers from a photo's size and color, and from the catalog words in a description. */
export const fakeAiModel: AiModel = {
  async identifyItem(jpegs) {
    const { isYellow, confidence } = await readPhotoTraits(jpegs);
    return {
      item: findItem(isYellow ? 'american gold eagle' : 'american silver eagle'),
      confidence,
      explanation: 'Sample answer: the color, rim and lettering fit this design.',
    };
  },

  async estimatePremium(description) {
    const item = findItem(description);
    const isSilver = item?.metal === 'silver';
    return {
      item,
      quantity: Number(/\b([1-9]\d{0,2})\b(?! ?(oz|g|kg)\b)/.exec(description)?.[1] ?? 1),
      lowPremiumPercent: isSilver ? 8 : 2,
      highPremiumPercent: isSilver ? 16 : 5,
      confidence: 0.8,
      explanation: 'Sample answer: common bullion trades near melt, and sealed packaging adds a little.',
    };
  },

  async inspectPhotos(jpegs) {
    const { confidence } = await readPhotoTraits(jpegs);
    return { flags: [{ description: 'Sample flag: soft lettering near the date', confidence: 0.71 }], confidence };
  },
};
