import type { Instant } from '@/domain/core/time';

export interface Money {
  /** In the currency's smallest unit: cents for USD, yen for JPY. */
  amountMinor: number;
  currency: string;
}

export const PAYMENT_STATUSES = ['open', 'paid', 'expired', 'refunded'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** When the gateway says that each thing happened. */
export interface PaymentTimes {
  paidAt: Instant | null;
  expiredAt: Instant | null;
  refundedAt: Instant | null;
}

export interface PaymentLink extends Money, PaymentTimes {
  id: string;
  contactId: string | null;
  contactName: string | null;
  description: string;
  /** The gateway's id for the checkout, and the page where the customer pays. */
  providerId: string;
  providerUrl: string;
  status: PaymentStatus;
  createdAt: Instant;
}

/** A workspace has one payments account at most. */
export const PAYMENT_ACCOUNT_ID = 'main';

export interface PaymentAccount {
  id: string;
  providerId: string;
  /** Where the money goes, in the gateway's words, such as "First Bank ending in 6789". */
  label: string;
  /** False until the Owner finishes the gateway's setup, and again if the gateway suspends it. */
  isActive: boolean;
  /** The time of the latest event about it. */
  reportedAt: Instant | null;
}

export type PaymentsReadiness = 'ready' | 'noAccount' | 'noGateway';

export const NOT_READY_REASONS = {
  noAccount: 'The Owner needs to connect a payments account in Settings first',
  noGateway: 'No payment service is set up. Ask whoever runs Tendril for you to add one',
};

export interface PaymentCollections {
  paymentLinks: PaymentLink;
  paymentAccounts: PaymentAccount;
}
