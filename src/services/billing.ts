import type { Unsubscribe } from '.';
import type { ProductId } from '../../domain';

export interface Product {
  id: ProductId;
  /** In minor units of the buyer's store currency. */
  price: number;
  currency: string;
}

/** The store's proof of a subscription. It unlocks nothing until the server has checked it. */
export type Receipt = string;

export interface Billing {
  /** None where purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  /** Resolves with nothing when the buyer backs out. The receipt names the group. */
  purchase(product: ProductId, groupId?: string): Promise<Receipt | undefined>;
  /** The latest receipt of each subscription on this phone's store account. */
  restore(): Promise<Receipt[]>;
  /** Renewals, lapses, and purchases that were approved later. */
  onEntitlementChange(listener: (receipt: Receipt) => void): Unsubscribe;
}
