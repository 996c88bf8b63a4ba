import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type {
  AlertSwitches,
  Notification,
  ReadMark,
  UnreadNotifications,
} from '@jiu-jitsu/domain/schemas/notifications';

import { defineWrite } from '@/store/outbox/defineWrite';

import { baseApi, BY_CURSOR } from './baseApi';

const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    notifications: build.infiniteQuery<Page<Notification>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam || undefined } }),
      providesTags: ['Notifications'],
    }),
    unreadNotifications: build.query<UnreadNotifications, void>({
      query: () => ({ url: '/notifications/unread' }),
      providesTags: ['Notifications'],
    }),
    alertSwitches: build.query<AlertSwitches, void>({
      query: () => ({ url: '/notifications/switches' }),
      providesTags: ['Notifications'],
    }),
  }),
});

export const { useNotificationsInfiniteQuery, useUnreadNotificationsQuery, useAlertSwitchesQuery } = notificationsApi;

export const markRead = defineWrite<ReadMark>({
  kind: 'notifications.read',
  label: 'notifications.readChange',
  request: (data) => ({ method: 'POST', url: '/notifications/read', data }),
  invalidates: ['Notifications'],
});

export const switchAlerts = defineWrite<Partial<AlertSwitches>, AlertSwitches>({
  kind: 'notifications.switch',
  label: 'notifications.switchChange',
  request: (data) => ({ method: 'PATCH', url: '/notifications/switches', data }),
  invalidates: ['Notifications'],
});
