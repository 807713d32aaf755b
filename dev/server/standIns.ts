import { emailSchema } from '@/core/schemas/account';
import { templateNoteWriter } from '@/dev/noteWriter';
import { watercolorPainter } from '@/dev/painter/watercolorPainter';
import { createInvalidPurchaseError, type Store, type Subscription } from '@/server/billing/store';
import { ApiError } from '@/server/http/ApiError';
import type { IdentityProvider } from '@/server/identity/identityProvider';
import type { Mailer } from '@/server/mailer';
import { createServices, type Services } from '@/server/services';
import type { Settings } from '@/server/settings';

const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};

/** Accepts the ID token `dev:<email>`. */
const devIdentityProvider: IdentityProvider = {
  async verifyIdToken(idToken) {
    const email = emailSchema.safeParse(idToken.match(/^dev:(.+)$/)?.[1]).data;
    if (!email) throw new ApiError('invalid_credentials', 'expected dev:<email>', 'idToken');
    return { subject: email, verifiedEmail: email };
  },
};

/** Accepts the purchase token `dev-receipt:<purchaseId>:<expiresAtMs>`. */
export async function parseDevReceipt(receipt: string): Promise<Subscription> {
  const match = receipt.match(/^dev-receipt:(.+):(\d{1,14})$/);
  if (!match) throw createInvalidPurchaseError();
  return { purchaseId: match[1], lookupKey: receipt, entitledUntilMs: Number(match[2]) };
}

const devStore: Store = { verifyPurchase: parseDevReceipt, fetchSubscription: parseDevReceipt };

/** A model server that `settings` names is used instead of its stand-in. */
export function createStandIns(settings: Settings): Services {
  const { painter = watercolorPainter, noteWriter = templateNoteWriter } = createServices(settings);
  return {
    painter,
    noteWriter,
    mailer: consoleMailer,
    identityProviders: { apple: devIdentityProvider, google: devIdentityProvider },
    stores: { apple: devStore, google: devStore },
  };
}
