import {PRODUCT_ID} from 'configuration/product';
import {verifiersFor} from './receipts/verifiers';
import {DEVELOPMENT_FLAG, readSettings} from './settings';

test("by default it listens on loopback, sells the app's product and takes no receipt", () => {
  const settings = readSettings({DATABASE_URL: '', PORT: ''}, []);
  expect(settings).toMatchObject({HOST: '127.0.0.1', PORT: 8787, PRODUCT_ID});
  expect(verifiersFor(settings)).toEqual({});
});

test('the development mode cannot leave loopback', () => {
  expect(() => readSettings({HOST: '0.0.0.0'}, [DEVELOPMENT_FLAG])).toThrow(
    'HOST must be',
  );
});

test.each([
  [{PORT: 'eighty'}, 'PORT'],
  [{APPLE_APP_NUMBER: '1'}, 'APPLE_ROOT_CERTIFICATE'],
])('%j is refused with the name of the setting', (env, name) => {
  expect(() => readSettings(env, [])).toThrow(name);
});
