import {
  AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { createInvalidPurchaseError, type Store, type Subscription } from '@/server/billing/store';
import type { AppStoreSettings } from '@/server/settings';

/** Apple's library needs a separate verifier and API client for each environment. */
export interface AppStoreClient {
  environment: Environment;
  verifier: SignedDataVerifier;
  api: AppStoreServerAPIClient;
}

function createAppStoreClient(settings: AppStoreSettings, environment: Environment): AppStoreClient {
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId, APP_STORE_ISSUER_ID: issuerId } = settings;
  const rootCertificates = settings.APP_STORE_ROOT_CERTIFICATE_FILES;
  const isRevocationChecked = true;
  return {
    environment,
    verifier: new SignedDataVerifier(rootCertificates, isRevocationChecked, environment, bundleId, appId),
    api: new AppStoreServerAPIClient(
      settings.APP_STORE_KEY_FILE,
      settings.APP_STORE_KEY_ID,
      issuerId,
      bundleId,
      environment,
    ),
  };
}

/** Undefined when the transaction is from another environment. */
async function verifyTransaction(
  { verifier }: AppStoreClient,
  signedTransaction: string,
): Promise<JWSTransactionDecodedPayload | undefined> {
  try {
    return await verifier.verifyAndDecodeTransaction(signedTransaction);
  } catch (error) {
    if (!(error instanceof VerificationException)) throw error;
    if (error.status === VerificationStatus.INVALID_ENVIRONMENT) return undefined;
    if (error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
      throw createInvalidPurchaseError();
    throw new Error('the OCSP request for the signing certificate failed');
  }
}

async function getEntitledUntilMs(
  { verifier }: AppStoreClient,
  { status, signedRenewalInfo }: LastTransactionsItem,
  transaction: JWSTransactionDecodedPayload,
): Promise<number | undefined> {
  if (status === Status.ACTIVE) return transaction.expiresDate;
  if (status !== Status.BILLING_GRACE_PERIOD || !signedRenewalInfo) return undefined;
  return (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate;
}

async function fetchSubscription(
  client: AppStoreClient,
  originalTransactionId: string,
): Promise<Subscription> {
  const { data: groups = [] } = await client.api.getAllSubscriptionStatuses(originalTransactionId);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo)
    throw new Error('the App Store response omits the requested subscription');
  const transaction = await client.verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const purchaseId = `${client.environment}:${originalTransactionId}`;
  const isRevoked = latest.status === Status.REVOKED || transaction.revocationDate !== undefined;
  return {
    purchaseId,
    lookupKey: purchaseId,
    entitledUntilMs: isRevoked ? undefined : await getEntitledUntilMs(client, latest, transaction),
    isRevoked,
    buyerId: transaction.appAccountToken,
  };
}

export function createAppStore(settings: AppStoreSettings, createClient = createAppStoreClient): Store {
  // App Review buys in the sandbox. Apple's other environments skip the signature check, so they are never used.
  const production = createClient(settings, Environment.PRODUCTION);
  const sandbox = createClient(settings, Environment.SANDBOX);

  return {
    async verifyPurchase(signedTransaction) {
      for (const client of [production, sandbox]) {
        const { productId = '', originalTransactionId } =
          (await verifyTransaction(client, signedTransaction)) ?? {};
        if (originalTransactionId && settings.APP_STORE_PRODUCT_IDS.includes(productId)) {
          // A signed transaction still verifies after a refund, so the state comes from the API.
          return fetchSubscription(client, originalTransactionId);
        }
      }
      throw createInvalidPurchaseError();
    },
    fetchSubscription(lookupKey) {
      const [environment, originalTransactionId] = lookupKey.split(':');
      return fetchSubscription(
        environment === sandbox.environment ? sandbox : production,
        originalTransactionId,
      );
    },
  };
}
