import type {StorePlatform} from './device';

export type ProductId = 'footing.monthly' | 'footing.yearly';

export interface Product {
  id: ProductId;
  period: 'month' | 'year';
  /** The price of one period in units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** `price` as the store formats it. */
  localizedPrice: string;
}

/** The request body of `POST /entitlement/verify`. */
export interface StoreReceipt {
  platform: StorePlatform;
  receipt: string;
}

export interface StoreEntitlement extends StoreReceipt {
  /** The end of the paid period, ISO 8601. */
  expiresAt: string;
  /** False once the subscription is cancelled in the store. */
  willRenew: boolean;
}

/** The app store's billing. Every method rejects when the store fails. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  readonly subscriptionManagementUrl: string;
  getProducts(): Promise<Product[]>;
  /**
   * Shows the store's purchase sheet and attaches `userId` to the purchase.
   * Resolves to null when the sheet is cancelled.
   */
  purchase(productId: ProductId, userId: string): Promise<StoreReceipt | null>;
  /** Resolves to null when the store account has no subscription. */
  restore(): Promise<StoreReceipt | null>;
  /** Resolves to the current paid period, without any prompt. */
  currentEntitlement(): Promise<StoreEntitlement | null>;
}
