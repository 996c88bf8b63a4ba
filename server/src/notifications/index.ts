import { CursorQuery, Page } from '@jiu-jitsu/domain/schemas/common';
import {
  AlertSettings,
  AlertSwitches,
  Notification,
  Position,
  ReadMark,
  UnreadNotifications,
} from '@jiu-jitsu/domain/schemas/notifications';
import Type from 'typebox';

import { keysetPaging } from '../http/paging';
import { route, type RequestContext } from '../http/route';
import type { Feature } from '../services';
import { markRead, notificationsOf, presentNotification, unreadNotifications } from './inbox';
import { canMail, mailUnread } from './mailQueue';
import { alertSwitches, changeAlertSwitches } from './switches';
import { serveUnsubscribe } from './unsubscribe';

const paging = keysetPaging(Position);

async function alertSettings({ db, viewer, services }: RequestContext): Promise<AlertSettings> {
  return { ...(await alertSwitches(db, viewer.id)), canMail: canMail(services) };
}

export const notifications: Feature = {
  attach: serveUnsubscribe,
  sweep: mailUnread,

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
      { method: 'GET', url: '/notifications/switches', summary: 'Which kinds alert me', reply: AlertSettings },
      alertSettings,
    ),
    route(
      {
        method: 'PATCH',
        url: '/notifications/switches',
        summary: 'Switch kinds of alert on or off',
        body: Type.Partial(AlertSwitches),
        reply: AlertSettings,
      },
      async (context, { body }) => {
        await changeAlertSwitches(context.db, context.viewer.id, body);
        return alertSettings(context);
      },
    ),
  ],
};
