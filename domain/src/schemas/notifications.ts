import Type, { type Static } from 'typebox';

import { NOTIFICATION_KINDS } from '../notifications';
import { AthleteSummary } from './athletes';
import { Id, Instant, OneOf, Whole } from './common';

export const Position = Whole({ min: 0, max: Number.MAX_SAFE_INTEGER });

export const Notification = Type.Object({
  id: Id,
  position: Type.Integer({ description: 'Higher for later notifications.' }),
  kind: OneOf(NOTIFICATION_KINDS),
  subjectId: Type.String({ description: 'The invite or challenge that it is about.' }),
  actor: AthleteSummary,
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
});
export type AlertSwitches = Static<typeof AlertSwitches>;
