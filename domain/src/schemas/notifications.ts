import Type, { type Static } from 'typebox';

import { NOTIFICATION_KINDS, SUBJECT_TYPES } from '../notifications';
import { AthleteSummary } from './athletes';
import { CalendarDate, Id, Instant, Nullable, OneOf, Whole } from './common';

export const Position = Whole({ min: 0, max: Number.MAX_SAFE_INTEGER });

/** The facts that a notification's text names, as they were when it was sent. A person is only ever its `actor`. */
export const NotificationDetails = Type.Partial(
  Type.Object({
    academyId: Id,
    academy: Type.String({ description: 'Its name.' }),
    title: Type.String({ description: 'The name of a class.' }),
    note: Type.String(),
    date: CalendarDate,
    time: Type.String({ description: '`HH:mm` on `date`, by the clocks of the place.' }),
    timeZone: Type.String({ description: 'The zone of the place.' }),
    period: Type.String({ description: 'A month, `YYYY-MM`.' }),
    amount: Type.Number(),
    currency: Type.String(),
  }),
);
export type NotificationDetails = Static<typeof NotificationDetails>;

export const Notification = Type.Object({
  id: Id,
  position: Type.Integer({ description: 'Higher for later notifications.' }),
  kind: OneOf(NOTIFICATION_KINDS),
  subjectType: OneOf(SUBJECT_TYPES),
  subjectId: Type.String({ description: 'The id of what it is about.' }),
  actor: Nullable(AthleteSummary),
  details: NotificationDetails,
  isRead: Type.Boolean(),
  createdAt: Instant,
});
export type Notification = Static<typeof Notification>;

export const UnreadNotifications = Type.Object({
  items: Type.Array(Notification, { description: 'The newest 99 at most, newest first.' }),
});
export type UnreadNotifications = Static<typeof UnreadNotifications>;

export const ReadMark = Type.Object({
  upTo: Position,
  subjectId: Type.Optional(Id),
  kinds: Type.Optional(Type.Array(OneOf(NOTIFICATION_KINDS), { minItems: 1, maxItems: NOTIFICATION_KINDS.length })),
});
export type ReadMark = Static<typeof ReadMark>;

export const AlertSwitches = Type.Object({
  invites: Type.Boolean(),
  challenges: Type.Boolean(),
  messages: Type.Boolean(),
  academies: Type.Boolean(),
  classes: Type.Boolean(),
  fees: Type.Boolean(),
  mail: Type.Boolean({ description: 'Whether what stays unread is mailed.' }),
});
export type AlertSwitches = Static<typeof AlertSwitches>;

export const AlertSettings = Type.Object({
  ...AlertSwitches.properties,
  canMail: Type.Boolean({ description: 'Whether this server is set up to mail notifications.' }),
});
export type AlertSettings = Static<typeof AlertSettings>;
