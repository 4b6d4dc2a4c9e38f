import { collectionAt } from '../core';
import type { PaymentNames } from './paymentNames';
import type { Portion } from './shares';

export interface SplitKey {
  groupId: string;
  splitId: string;
}

export interface Share extends Portion {
  /** The server's copy of the share's paid mark. The payee's own share is always paid. */
  paid: boolean;
}

export interface BillItem {
  name: string;
  amount: number;
  userIds: string[];
}

/** A bill that its creator paid, and what the others owe them. Amounts are whole minor units. */
export interface Split {
  id: string;
  groupId: string;
  creatorId: string;
  dinnerId: string | null;
  placeId: string | null;
  title: string;
  /** Before the tip. */
  total: number;
  tipPct: number;
  currency: string;
  /** Empty when the bill is split equally. */
  items: BillItem[];
  shares: Share[];
  /** Whoever has something to pay, paid or not. */
  debtorIds: string[];
  isSettled: boolean;
  /** The present members who still owe or are owed, by which Home finds it. */
  openFor: string[];
  /** A copy of the payee's names, held only while someone has yet to pay. */
  payTo: PaymentNames;
  createdAt: number;
}

/** The last word on one share: its debtor's or the payee's. */
export interface Payment {
  userId: string;
  paid: boolean;
  markedBy: string;
}

export const billCollections = {
  splits: (groupId: string) => collectionAt<Split>('groups', groupId, 'splits'),
  payments: ({ groupId, splitId }: SplitKey) =>
    collectionAt<Payment>('groups', groupId, 'splits', splitId, 'payments'),
  /** Each has its user's id. Someone who has none has not been asked yet. */
  paymentNames: () => collectionAt<PaymentNames>('paymentNames'),
};
