import moment from 'moment';
import type {
  Billing,
  Product,
  ProductId,
  StoreEntitlement,
  StoreReceipt,
} from '../src/services/Billing';
import type {Services} from '../src/services/Services';

/**
 * - `cancel`: the purchase sheet is dismissed.
 * - `fail`: `purchase` and `restore` reject; products still load.
 * - `slow`: products, `purchase` and `restore` stay pending until `setOutcome`
 *   sets another outcome, and then follow that one.
 * - `unreachable`: every method rejects.
 */
export type BillingOutcome =
  'succeed' | 'cancel' | 'fail' | 'slow' | 'unreachable';

const PRODUCTS: Record<ProductId, Product> = {
  'footing.monthly': {
    id: 'footing.monthly',
    period: 'month',
    price: 7.99,
    currencyCode: 'GBP',
    localizedPrice: '£7.99',
  },
  'footing.yearly': {
    id: 'footing.yearly',
    period: 'year',
    price: 59.99,
    currencyCode: 'GBP',
    localizedPrice: '£59.99',
  },
};

/** The dev server accepts this object's JSON text as a receipt. */
interface PaidPeriod {
  originalTransactionId: string;
  productId: ProductId;
  purchasedAt: string;
  expiresAt: string;
}

type Dependencies = Pick<Services, 'clock' | 'credentialStore' | 'storage'>;

/** An app store that keeps one subscription for each user in `storage`. */
export class FakeBilling implements Billing {
  readonly subscriptionManagementUrl = 'https://store.example/subscriptions';
  /** Whether a new paid period starts when the clock passes the current one. */
  isAutoRenewing = true;
  private outcome: BillingOutcome = 'succeed';
  private readonly pendingResolvers: Array<() => void> = [];

  constructor(private readonly dependencies: Dependencies) {}

  setOutcome(outcome: BillingOutcome): void {
    this.outcome = outcome;
    if (outcome !== 'slow') {
      this.pendingResolvers.splice(0).forEach(resolve => resolve());
    }
  }

  async getProducts(): Promise<Product[]> {
    await this.waitWhileSlow();
    this.throwOnOutcome('unreachable');
    return Object.values(PRODUCTS);
  }

  async purchase(
    productId: ProductId,
    userId: string,
  ): Promise<StoreReceipt | null> {
    await this.waitWhileSlow();
    this.throwOnOutcome('unreachable', 'fail');
    if (this.outcome === 'cancel') {
      return null;
    }
    const currentTime = this.dependencies.clock.getTime();
    const period = createPaidPeriod(userId, productId, currentTime);
    await this.writePaidPeriod(userId, period);
    return createReceipt(period);
  }

  async restore(): Promise<StoreReceipt | null> {
    await this.waitWhileSlow();
    this.throwOnOutcome('unreachable', 'fail');
    const period = await this.findCurrentPeriod();
    return period && createReceipt(period);
  }

  async currentEntitlement(): Promise<StoreEntitlement | null> {
    this.throwOnOutcome('unreachable');
    const period = await this.findCurrentPeriod();
    return (
      period && {
        ...createReceipt(period),
        expiresAt: period.expiresAt,
        willRenew: this.isAutoRenewing,
      }
    );
  }

  /** Applies due renewals, then returns the signed-in user's unexpired period. */
  private async findCurrentPeriod(): Promise<PaidPeriod | null> {
    const {clock, credentialStore, storage} = this.dependencies;
    const userId = (await credentialStore.readCredentials())?.userId;
    const json = userId && (await storage.getItem(getStorageKey(userId)));
    if (!json) {
      return null;
    }
    let period: PaidPeriod = JSON.parse(json);
    while (Date.parse(period.expiresAt) <= clock.getTime()) {
      if (!this.isAutoRenewing) {
        return null;
      }
      const renewalTime = Date.parse(period.expiresAt);
      period = createPaidPeriod(userId, period.productId, renewalTime);
    }
    await this.writePaidPeriod(userId, period);
    return period;
  }

  private writePaidPeriod(userId: string, period: PaidPeriod): Promise<void> {
    const {storage} = this.dependencies;
    return storage.setItem(getStorageKey(userId), JSON.stringify(period));
  }

  private async waitWhileSlow(): Promise<void> {
    if (this.outcome === 'slow') {
      await new Promise<void>(resolve => this.pendingResolvers.push(resolve));
    }
  }

  private throwOnOutcome(...failingOutcomes: BillingOutcome[]): void {
    if (failingOutcomes.includes(this.outcome)) {
      throw new Error(`FakeBilling outcome is '${this.outcome}'.`);
    }
  }
}

function getStorageKey(userId: string): string {
  return `fake-billing/${userId}`;
}

function createPaidPeriod(
  userId: string,
  productId: ProductId,
  startTime: number,
): PaidPeriod {
  const {period} = PRODUCTS[productId];
  return {
    originalTransactionId: `fake-${userId}`,
    productId,
    purchasedAt: moment.utc(startTime).toISOString(),
    expiresAt: moment.utc(startTime).add(1, period).toISOString(),
  };
}

function createReceipt(period: PaidPeriod): StoreReceipt {
  return {platform: 'ios', receipt: JSON.stringify(period)};
}
