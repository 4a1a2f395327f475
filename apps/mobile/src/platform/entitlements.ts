import { addMonths } from 'date-fns/addMonths';

export interface Entitlement {
  pro: boolean;
  expiresAt: string | null;
  checkedAt: string;
}

export interface SubscriptionOffer {
  id: string;
  /** A month's price, as the store prints it. */
  price: string;
  /** False when no store is behind the offer, so that nothing is charged. */
  billed: boolean;
}

/** The app stores' billing. It sells the subscription, and never a fare. */
export interface Entitlements {
  getOffers(): Promise<SubscriptionOffer[]>;
  purchase(offerId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  current(): Promise<Entitlement>;
}

/** Charges nothing, and forgets the subscription when the app closes. */
function inMemoryEntitlements(): Entitlements {
  let ends: Date | null = null;
  const current = async (): Promise<Entitlement> => {
    const now = new Date();
    return {
      pro: ends !== null && now < ends,
      expiresAt: ends?.toISOString() ?? null,
      checkedAt: now.toISOString(),
    };
  };
  return {
    getOffers: async () => [{ id: 'monthly', price: '$2.99', billed: false }],
    purchase: () => {
      ends = addMonths(new Date(), 1);
      return current();
    },
    restore: current,
    current,
  };
}

export const entitlements: Entitlements = inMemoryEntitlements();
