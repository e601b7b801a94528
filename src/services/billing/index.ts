import {PRODUCT_ID} from 'configuration/product';
import type {StoreAnswer} from 'core/access/entitlement';
import {Platform} from 'react-native';
import NativeBilling, {type Spec} from '../native/NativeBilling';
import type {Billing} from './types';

const store = Platform.OS === 'ios' ? 'apple' : 'google';

function toAnswer(owned: Awaited<ReturnType<Spec['owned']>>): StoreAnswer {
  return {
    online: owned.online,
    purchases: owned.purchases.map(purchase => ({
      ...purchase,
      productId: PRODUCT_ID,
      receipt: {store, token: purchase.receipt},
    })),
  };
}

export const billing: Billing = {
  store,
  price: () => NativeBilling.price(PRODUCT_ID),
  prepare: () => NativeBilling.prepare(PRODUCT_ID),

  async purchase() {
    const purchases = await NativeBilling.purchase();
    // This lists what was just bought, not all that is owned.
    return toAnswer({purchases, online: false});
  },

  async restore() {
    await NativeBilling.restore();
    return billing.getEntitlement();
  },

  getEntitlement: () => NativeBilling.owned(PRODUCT_ID).then(toAnswer),
  complete: purchaseId => NativeBilling.complete(purchaseId),

  onChange(listener) {
    const subscription = NativeBilling.onChanged(listener);
    return () => subscription.remove();
  },
};
