import { Linking } from 'react-native';

import { showToast } from '@/components/Toasts';
import { i18n } from '@/i18n';

/** Hands a phone number, an email address or a web link to the device's app for it. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => showToast({ text: i18n.t('academy.cannotOpen'), tone: 'danger' }));
}
