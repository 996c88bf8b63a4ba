import { CursorQuery, Page } from '@jiu-jitsu/domain/schemas/common';
import {
  AlertSwitches,
  Notification,
  Position,
  ReadMark,
  UnreadNotifications,
} from '@jiu-jitsu/domain/schemas/notifications';
import Type from 'typebox';

import { keysetPaging } from '../http/paging';
import { route } from '../http/route';
import type { Feature } from '../services';
import { markRead, notificationsOf, presentNotification, unreadNotifications } from './inbox';
import { alertSwitches, changeAlertSwitches } from './switches';

const paging = keysetPaging(Position);

export const notifications: Feature = {
  routes: [
    route(
      {
        method: 'GET',
        url: '/notifications',
        summary: 'My notifications, newest first',
        query: CursorQuery,
        reply: Page(Notification),
      },
      async ({ db, viewer, language }, { query }) => {
        const before = paging.read(query.cursor);
        const all = notificationsOf(db, viewer.id).limit(paging.limit);
        const rows = await (before === null ? all : all.where('position', '<', before)).execute();
        return paging.page(
          rows,
          (row) => row.position,
          (row) => presentNotification(row, language),
        );
      },
    ),
    route(
      { method: 'GET', url: '/notifications/unread', summary: 'The alerts that wait', reply: UnreadNotifications },
      unreadNotifications,
    ),
    route(
      { method: 'POST', url: '/notifications/read', summary: 'Mark notifications as read', body: ReadMark },
      (context, { body }) => markRead(context, body),
    ),
    route(
      { method: 'GET', url: '/notifications/switches', summary: 'Which kinds alert me', reply: AlertSwitches },
      ({ db, viewer }) => alertSwitches(db, viewer.id),
    ),
    route(
      {
        method: 'PATCH',
        url: '/notifications/switches',
        summary: 'Switch kinds of alert on or off',
        body: Type.Partial(AlertSwitches),
        reply: AlertSwitches,
      },
      async ({ db, viewer }, { body }) => {
        await changeAlertSwitches(db, viewer.id, body);
        return alertSwitches(db, viewer.id);
      },
    ),
  ],
};
