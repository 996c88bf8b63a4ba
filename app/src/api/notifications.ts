import { ALERT_SWITCHES } from '@jiu-jitsu/domain/notifications';
import type { AlertSwitches, ReadMark } from '@jiu-jitsu/domain/schemas/notifications';

import { defineRead, dropItems, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Notifications: true;
  }
}

export const notificationsRead = defineRead({
  request: () => route('GET /notifications'),
  tags: ['Notifications'],
  withoutBlocked: dropItems(({ actor }) => actor?.id),
});

export const unreadNotificationsRead = defineRead({
  request: () => route('GET /notifications/unread'),
  tags: ['Notifications'],
  withoutBlocked: dropItems(({ actor }) => actor?.id),
});

export const alertSwitchesRead = defineRead({
  request: () => route('GET /notifications/switches'),
  tags: ['Notifications'],
  withoutBlocked: keepAll,
});

export const markRead = defineWrite({
  kind: 'notifications.read',
  label: 'notifications.readChange',
  isHousekeeping: true,
  request: (body: ReadMark) => route('POST /notifications/read', { body }),
  invalidates: ['Notifications'],
});

export const switchAlerts = defineWrite({
  kind: 'notifications.switch',
  label: 'notifications.switchChange',
  request: (body: Partial<AlertSwitches>) => route('PATCH /notifications/switches', { body }),
  invalidates: ['Notifications'],
  about: (switches) => ({
    details: ALERT_SWITCHES.filter((topic) => topic in switches).map(
      (topic) => `notifications.topics.${topic}` as const,
    ),
    link: { name: 'Settings' },
  }),
});
