import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import {Refusal} from '../refusal';
import type {Product, Verifier} from './types';

export interface AppleOptions extends Product {
  rootCertificate: Buffer;
  appNumber: number;
  /** Asks Apple whether the signing certificates have been revoked. */
  onlineChecks: boolean;
}

const statusOf = (error: unknown): VerificationStatus | null =>
  error instanceof VerificationException ? error.status : null;

export function appleVerifier(options: AppleOptions): Verifier {
  const {rootCertificate, onlineChecks, appId, appNumber, productId} = options;
  const verifierFor = (environment: Environment) =>
    new SignedDataVerifier(
      [rootCertificate],
      onlineChecks,
      environment,
      appId,
      appNumber,
    );
  // Never Xcode or LocalTesting, in which the library takes unsigned tokens.
  const production = verifierFor(Environment.PRODUCTION);
  const sandbox = verifierFor(Environment.SANDBOX);

  async function decode(token: string): Promise<JWSTransactionDecodedPayload> {
    try {
      return await production.verifyAndDecodeTransaction(token);
    } catch (error) {
      if (statusOf(error) !== VerificationStatus.INVALID_ENVIRONMENT) {
        throw error;
      }
      // App Review sends sandbox receipts to the production server.
      return sandbox.verifyAndDecodeTransaction(token);
    }
  }

  return async token => {
    const transaction = await decode(token).catch(error => {
      throw statusOf(error) ===
        VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ? new Refusal('storeUnavailable', error)
        : new Refusal('badReceipt');
    });
    const {appTransactionId, originalTransactionId, environment} = transaction;
    if (!originalTransactionId) {
      throw new Refusal('badReceipt');
    }
    // The library checks neither the product nor a revocation.
    if (transaction.productId !== productId) {
      throw new Refusal('notPaid');
    }
    const original = `original ${originalTransactionId}`;
    return {
      environment: String(environment),
      paid: transaction.revocationDate === undefined,
      ids: appTransactionId
        ? [`app ${appTransactionId}`, original]
        : [original],
    };
  };
}
