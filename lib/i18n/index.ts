import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/lib/i18n/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});
