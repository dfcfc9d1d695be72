import type { PhotoInspection } from '@fineweight/core/ai/counterfeitResult';
import type { ItemEstimate } from '@fineweight/core/ai/identifiedItem';
import type { PremiumEstimate } from '@fineweight/core/ai/priceGuidance';

export interface Identification {
  /** Null when the input shows no precious-metal item. */
  item: ItemEstimate | null;
  confidence: number;
  explanation: string;
}

/** Each method resolves to a validated reply, or rejects with an `AppError` whose code starts with `ai`. */
export interface AiModel {
  identifyItem(jpegs: Uint8Array[]): Promise<Identification>;
  estimatePremium(description: string): Promise<Identification & PremiumEstimate>;
  inspectPhotos(jpegs: Uint8Array[], claimedItem: string): Promise<PhotoInspection>;
}
