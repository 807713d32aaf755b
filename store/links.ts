import { Linking } from 'react-native';

import { i18n } from '@/lib/i18n';
import { showSnackbar } from '@/store/useSnackbarStore';

/** Tells the person when no app handles `url`, as with `tel:` on a tablet. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showSnackbar({ text: i18n.t('linkFailed'), tone: 'danger' }));
}
