import { notificationValues } from '@jiu-jitsu/domain/notifications';
import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';

import { currentLanguage, i18n } from '@/i18n';

export function wordsOf(notification: Notification): string {
  const replace = notificationValues(notification, currentLanguage());
  // A newer server may send a kind that this app does not know.
  const defaultValue = i18n.t('notifications.several', { count: 1 });
  return i18n.t(`notifications.kinds.${notification.kind}`, { replace, defaultValue });
}
