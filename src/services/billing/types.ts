import type {Receipt, StoreAnswer} from 'core/access/entitlement';

const FAILURES = [
  'cancelled',
  'pending',
  'owned',
  'unreachable',
  'unavailable',
  'notAllowed',
  'failed',
] as const;
export type BillingFailure = (typeof FAILURES)[number];

/** The reason in a rejection's `code`. */
export function failureOf(error: unknown): BillingFailure {
  const code = (error as {code?: unknown} | null)?.code;
  return FAILURES.find(failure => failure === code) ?? 'failed';
}

/** A store that sells the app's one product. Any call may be rejected: see `failureOf`. */
export interface Billing {
  store: Receipt['store'];
  /** As the store writes it for this user. */
  price(): Promise<string>;
  /** Shows the store's sheet. */
  purchase(): Promise<StoreAnswer>;
  /** May ask the user to sign in, so call it only on their request. */
  restore(): Promise<StoreAnswer>;
  /** Asks nothing of the user. */
  getEntitlement(): Promise<StoreAnswer>;
  /** Tells the store that a purchase was delivered. Play refunds one that never is. */
  complete(purchaseId: string): Promise<void>;
  /** For approvals, refunds and purchases made elsewhere. Returns the way to stop listening. */
  onChange(listener: () => void): () => void;
}
