import { notificationValues } from '@jiu-jitsu/domain/notifications';
import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';

import { currentLanguage, i18n } from '@/i18n';

import { cityOfZone } from '../meetups/placeTime';

const { timeZone: DEVICE_ZONE } = new Intl.DateTimeFormat().resolvedOptions();

/** The facts that its text names. A time is the place's, so a zone that is not the device's is named. */
function valuesOf(notification: Notification) {
  const values = notificationValues(notification, currentLanguage());
  const { timeZone } = notification.details;
  if (!values.when || !timeZone || timeZone === DEVICE_ZONE) return values;
  return { ...values, when: i18n.t('meetup.timeInZone', { time: values.when, city: cityOfZone(timeZone) }) };
}

/** Its sentence, and the time of its meetup if the sentence leaves that out. */
export function wordsOf(notification: Notification): { text: string; when?: string } {
  const replace = valuesOf(notification);
  // A newer server may send a kind that this app does not know.
  const defaultValue = i18n.t('notifications.several', { count: 1 });
  const text = i18n.t(`notifications.kinds.${notification.kind}`, { replace, defaultValue });
  return { text, when: replace.when && !text.includes(replace.when) ? replace.when : undefined };
}
