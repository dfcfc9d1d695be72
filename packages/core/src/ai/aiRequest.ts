import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { CounterfeitResult } from './counterfeitResult';
import type { IdentifiedItem } from './identifiedItem';
import type { ComparableListing, PriceRange } from './priceGuidance';

export interface IdentifyResult {
  item: IdentifiedItem;
  confidence: number;
  /** What the model based its answer on. */
  explanation: string;
}

export interface PriceResult extends IdentifyResult, PriceRange {
  comparables: ComparableListing[];
}

export type AiOutcome =
  | { tool: 'identify'; result: IdentifyResult }
  | { tool: 'price'; result: PriceResult }
  | { tool: 'counterfeit'; result: CounterfeitResult };

export type AiTool = AiOutcome['tool'];

interface AiRequestBase {
  id: string;
  userId: string;
  inputPhotoUrls: string[];
  inputText: string | null;
  createdAt: EpochMs;
}

export type CompletedAiRequest = AiRequestBase & AiOutcome & { status: 'done' };

export interface IncompleteAiRequest extends AiRequestBase {
  tool: AiTool;
  status: 'pending' | 'failed';
  result: null;
}

export type AiRequest = CompletedAiRequest | IncompleteAiRequest;

export function getAiRequestsPath(uid: string): string {
  return `users/${uid}/aiRequests`;
}

export function getAiRequestPath(uid: string, requestId: string): DocumentPath<AiRequest> {
  return `${getAiRequestsPath(uid)}/${requestId}`;
}
