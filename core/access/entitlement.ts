import * as z from 'zod';

const DAY_MS = 86_400_000;

/** Play sometimes tells a real owner that they own nothing, so one such answer is not believed. */
const EMPTY_DAYS_TO_REVOKE = 3;

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google', 'local']),
  /** Apple's signed transaction (JWS), or Play's purchase token. */
  token: z.string(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const entitlementSchema = z.object({
  paid: z.boolean(),
  productId: z.string(),
  /** When the store last confirmed the purchase. */
  verifiedAt: z.string().nullable(),
  receipt: receiptSchema.nullable(),
  /** One time for each day since then on which the store, online, knew of no purchase. */
  emptyAnswers: z.array(z.number()),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const UNPAID: Entitlement = {
  paid: false,
  productId: '',
  verifiedAt: null,
  receipt: null,
  emptyAnswers: [],
};

export interface StorePurchase {
  id: string;
  productId: string;
  receipt: Receipt;
  state: 'purchased' | 'pending' | 'revoked';
  /** The store has been told that the purchase was delivered. */
  completed: boolean;
}

/** A successful answer of the store. A failed one changes nothing. */
export interface StoreAnswer {
  purchases: StorePurchase[];
  /** False when it may have come from the device's cache. */
  online: boolean;
}

export const purchasesIn = (
  answer: StoreAnswer,
  state: StorePurchase['state'],
): StorePurchase[] => answer.purchases.filter(each => each.state === state);

function afterEmptyAnswer(held: Entitlement, now: number): Entitlement {
  const last = held.emptyAnswers[held.emptyAnswers.length - 1];
  if (last !== undefined && now - last < DAY_MS) {
    return held;
  }
  const emptyAnswers = [...held.emptyAnswers, now];
  return emptyAnswers.length < EMPTY_DAYS_TO_REVOKE
    ? {...held, emptyAnswers}
    : UNPAID;
}

/** What the user is entitled to after an answer. With `mayRevoke` off, only good news counts. */
export function reconcile(
  held: Entitlement,
  answer: StoreAnswer,
  {now, mayRevoke}: {now: number; mayRevoke: boolean},
): Entitlement {
  const [bought] = purchasesIn(answer, 'purchased');
  if (bought) {
    return {
      paid: true,
      productId: bought.productId,
      verifiedAt: new Date(now).toISOString(),
      receipt: bought.receipt,
      emptyAnswers: [],
    };
  }
  if (!held.paid || !mayRevoke) {
    return held;
  }
  if (purchasesIn(answer, 'revoked').length > 0) {
    return UNPAID;
  }
  return answer.online ? afterEmptyAnswer(held, now) : held;
}
