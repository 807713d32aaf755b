import { type AuthClient, JWT } from 'google-auth-library';
import * as z from 'zod';

import { createInvalidPurchaseError, type Store, type Subscription } from '@/server/billing/store';
import { createTimeoutSignal } from '@/server/serviceCalls';
import type { GooglePlaySettings } from '@/server/settings';

/** A cancelled subscription has only stopped renewing, and runs until its expiry. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const INVALID_TOKEN_STATUSES = [400, 404];
/** Google forgets a token 60 days after its subscription expires. */
const EXPIRED_TOKEN_STATUS = 410;

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() }),
  ),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
});

export interface GooglePlayClient {
  apiOrigin: string;
  auth: AuthClient;
}

function createGooglePlayClient(settings: GooglePlaySettings): GooglePlayClient {
  const { client_email: email, private_key: key } = settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE;
  return {
    apiOrigin: 'https://androidpublisher.googleapis.com',
    auth: new JWT({ email, key, scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
  };
}

function parseSubscription(purchaseToken: string, body: unknown, productIds: string[]): Subscription {
  const { subscriptionState, lineItems, linkedPurchaseToken, externalAccountIdentifiers } =
    subscriptionSchema.parse(body);
  const premiumItems = lineItems.filter(({ productId }) => productIds.includes(productId));
  if (premiumItems.length === 0) throw createInvalidPurchaseError();
  const expiryTimesMs = premiumItems.map(({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : 0));
  return {
    purchaseId: purchaseToken,
    lookupKey: purchaseToken,
    entitledUntilMs: ENTITLED_STATES.includes(subscriptionState) ? Math.max(...expiryTimesMs) : undefined,
    buyerId: externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replacedPurchaseId: linkedPurchaseToken,
  };
}

export function createGooglePlay(
  settings: GooglePlaySettings,
  client = createGooglePlayClient(settings),
): Store {
  const applicationUrl = `${client.apiOrigin}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE_NAME}`;

  async function fetchSubscription(purchaseToken: string): Promise<Subscription> {
    const url = `${applicationUrl}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await fetch(url, {
      headers: await client.auth.getRequestHeaders(),
      signal: createTimeoutSignal(),
    });
    if (response.status === EXPIRED_TOKEN_STATUS)
      return { purchaseId: purchaseToken, lookupKey: purchaseToken };
    if (INVALID_TOKEN_STATUSES.includes(response.status)) throw createInvalidPurchaseError();
    if (!response.ok) throw new Error(`Google Play answered status ${response.status}`);
    return parseSubscription(purchaseToken, await response.json(), settings.GOOGLE_PLAY_PRODUCT_IDS);
  }

  return { verifyPurchase: fetchSubscription, fetchSubscription };
}
