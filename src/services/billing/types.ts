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

export const refusal = (code: BillingFailure): Error =>
  Object.assign(new Error(code), {code});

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
  /** Does the slow part of a purchase, and shows nothing: connects and finds the product. */
  prepare(): Promise<void>;
  /** Shows the store's sheet for what `prepare` found. */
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
