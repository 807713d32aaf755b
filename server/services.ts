import type { NoteWriter } from '@/server/ai/notes/noteWriter';
import { createTextModel } from '@/server/ai/notes/textModel';
import { createImageModel } from '@/server/ai/visuals/imageModel';
import type { Painter } from '@/server/ai/visuals/painter';
import { createAppStore } from '@/server/billing/appStore';
import { createGooglePlay } from '@/server/billing/googlePlay';
import type { Stores } from '@/server/billing/store';
import { createAppleSignIn } from '@/server/identity/appleSignIn';
import { createGoogleSignIn } from '@/server/identity/googleSignIn';
import type { IdentityProviders } from '@/server/identity/identityProvider';
import { createSmtpMailer, type Mailer } from '@/server/mailer';
import type { Settings } from '@/server/settings';

/** The external services. A route whose service is absent answers 503 `unavailable`. */
export interface Services {
  mailer?: Mailer;
  identityProviders: IdentityProviders;
  stores: Stores;
  painter?: Painter;
  noteWriter?: NoteWriter;
}

export function createServices(settings: Settings): Services {
  return {
    mailer: settings.mail && createSmtpMailer(settings.mail),
    identityProviders: {
      apple: settings.appleSignIn && createAppleSignIn(settings.appleSignIn),
      google: settings.googleSignIn && createGoogleSignIn(settings.googleSignIn),
    },
    stores: {
      apple: settings.appStore && createAppStore(settings.appStore),
      google: settings.googlePlay && createGooglePlay(settings.googlePlay),
    },
    painter: settings.imageModel && createImageModel(settings.imageModel),
    noteWriter: settings.textModel && createTextModel(settings.textModel),
  };
}
