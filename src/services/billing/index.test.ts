import {PRODUCT_ID} from 'configuration/product';
import {billing} from '.';
import NativeBilling from '../native/NativeBilling';
import {failureOf} from './types';

jest.mock('../native/NativeBilling', () => ({
  purchase: jest.fn(),
  owned: jest.fn(),
  restore: jest.fn(),
}));

const bought = {id: '7', receipt: 'jws', state: 'purchased', completed: false};

beforeEach(() => {
  jest.resetAllMocks();
  NativeBilling.owned.mockResolvedValue({purchases: [bought], online: true});
});

test('names the store and the product of what is owned', async () => {
  expect(await billing.getEntitlement()).toEqual({
    online: true,
    purchases: [
      {
        ...bought,
        productId: PRODUCT_ID,
        receipt: {store: 'apple', token: 'jws'},
      },
    ],
  });
  expect(NativeBilling.owned).toHaveBeenCalledWith(PRODUCT_ID);
});

test('only Restore makes the call that asks the user to sign in', async () => {
  await billing.getEntitlement();
  expect(NativeBilling.restore).not.toHaveBeenCalled();
  expect((await billing.restore()).purchases).toHaveLength(1);
  expect(NativeBilling.restore).toHaveBeenCalledTimes(1);
});

test('an empty result of the sheet never counts against a purchase', async () => {
  NativeBilling.purchase.mockResolvedValue([]);
  expect(await billing.purchase()).toEqual({purchases: [], online: false});
});

test.each([
  [{code: 'cancelled'}, 'cancelled'],
  [{code: 'EUNSPECIFIED'}, 'failed'],
  [new Error('no code'), 'failed'],
  [undefined, 'failed'],
])('reads the rejection %p as %s', (error, failure) => {
  expect(failureOf(error)).toBe(failure);
});
