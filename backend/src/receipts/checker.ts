import {createHash} from 'node:crypto';
import {LRUCache} from 'lru-cache';
import {receiptSchema} from '../../../core/access/entitlement';
import {Refusal} from '../refusal';
import type {Verifiers} from './types';

/** A refund takes effect within this time. */
const TRUST_MS = 60 * 60_000;
const REMEMBERED_RECEIPTS = 50_000;

const hash = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

export interface Holder {
  /** Hashes that lead to the buyer's space. */
  keys: string[];
  paid: boolean;
}

export interface ReceiptChecker {
  /** Whether `holderOf` can answer without asking a store. */
  remembers(authorization: string): boolean;
  holderOf(authorization: string): Promise<Holder>;
}

export function createReceiptChecker(verifiers: Verifiers): ReceiptChecker {
  const verified = new LRUCache<string, Holder>({
    max: REMEMBERED_RECEIPTS,
    ttl: TRUST_MS,
  });

  async function verify(authorization: string): Promise<Holder> {
    const [, store, token] = /^Bearer (\w+):(\S+)$/i.exec(authorization) ?? [];
    const receipt = receiptSchema.safeParse({store, token}).data;
    if (!receipt) {
      throw new Refusal('noReceipt');
    }
    const verifier = verifiers[receipt.store];
    if (!verifier) {
      throw new Refusal('unknownStore');
    }
    const {environment, ids, paid} = await verifier(receipt.token);
    const keys = ids.map(id => hash(`${store} ${environment} ${id}`));
    if (paid) {
      verified.set(hash(authorization), {keys, paid});
    }
    return {keys, paid};
  }

  return {
    remembers: authorization => verified.has(hash(authorization)),
    holderOf: async authorization =>
      verified.get(hash(authorization)) ?? verify(authorization),
  };
}
