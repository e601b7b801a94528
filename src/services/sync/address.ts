import {createHttpSyncClient} from './http';
import type {Cloud} from './types';

export function isLoopback(address: string): boolean {
  return /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?\/?$/.test(address);
}

/** Null without an address to which names and a receipt can safely be sent. */
export function cloudAt(address: string): Cloud | null {
  return address.startsWith('https://') || isLoopback(address)
    ? receipt => createHttpSyncClient(address, receipt)
    : null;
}
