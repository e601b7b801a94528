import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type Purchase = {
  id: string;
  /** Apple's signed transaction, or Play's purchase token. */
  receipt: string;
  state: 'purchased' | 'pending' | 'revoked';
  /** Finished (Apple) or acknowledged (Play). */
  completed: boolean;
};

type Owned = {
  purchases: Purchase[];
  /** False when the answer may come from the device's cache. */
  online: boolean;
};

/**
 * A call is rejected with one of these codes: cancelled, pending, owned,
 * unreachable, unavailable, notAllowed, failed.
 */
export interface Spec extends TurboModule {
  /** As the store writes it for this user. */
  price(productId: string): Promise<string>;
  /** Connects and finds the product, and shows nothing. */
  prepare(productId: string): Promise<void>;
  /** Shows the store's sheet for what `prepare` found. */
  purchase(): Promise<Purchase[]>;
  owned(productId: string): Promise<Owned>;
  /** Brings the device's records up to date, and may ask the user to sign in. */
  restore(): Promise<void>;
  complete(purchaseId: string): Promise<void>;
  /** Something changed outside a call to `purchase`. */
  readonly onChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
