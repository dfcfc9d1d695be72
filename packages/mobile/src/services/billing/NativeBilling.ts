// The Codegen spec of the Billing TurboModule. ios/Fineweight/Billing and android/…/app/billing implement it.
import type { CodegenTypes, TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

export type NativeProduct = {
  id: string;
  displayPrice: string;
  price: string;
  currencyCode: string;
};

export type NativePurchase = {
  id: string;
  receipt: string;
  isFinished: boolean;
};

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  purchase?: NativePurchase;
};

export interface Spec extends TurboModule {
  /** Omits the ids that the store does not know. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchaseProduct(productId: string, accountToken: string): Promise<NativePurchaseResult>;
  /** Resolves to false when the user cancels the store's sign-in prompt. */
  syncPurchases(): Promise<boolean>;
  getPurchases(): Promise<NativePurchase[]>;
  finishPurchase(purchaseId: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
