import fs from 'node:fs';
import type {Settings} from '../settings';
import {appleVerifier} from './apple';
import {googleVerifier, serviceAccountAuth} from './google';
import type {Verifiers} from './types';

/** The stores whose receipts this server takes. With no settings there are none. */
export function verifiersFor(settings: Settings): Verifiers {
  const {APPLE_ROOT_CERTIFICATE, APPLE_APP_NUMBER, GOOGLE_SERVICE_ACCOUNT} =
    settings;
  const product = {appId: settings.APP_ID, productId: settings.PRODUCT_ID};
  const verifiers: Verifiers = {};
  if (APPLE_ROOT_CERTIFICATE && APPLE_APP_NUMBER) {
    verifiers.apple = appleVerifier({
      ...product,
      rootCertificate: fs.readFileSync(APPLE_ROOT_CERTIFICATE),
      appNumber: APPLE_APP_NUMBER,
      onlineChecks: true,
    });
  }
  if (GOOGLE_SERVICE_ACCOUNT) {
    const auth = serviceAccountAuth(
      fs.readFileSync(GOOGLE_SERVICE_ACCOUNT, 'utf8'),
    );
    verifiers.google = googleVerifier({...product, auth});
  }
  if (settings.localReceipts) {
    verifiers.local = async token => ({
      environment: 'Local',
      ids: [token],
      paid: true,
    });
  }
  return verifiers;
}
