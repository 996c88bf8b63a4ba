import Type, { type Static } from 'typebox';

import { MESSAGE_LENGTH } from '../chat';
import { AthleteSummary } from './athletes';
import { Id, Instant, NewId, Nullable, OneOf, Text } from './common';

/** The chat of an invite or a challenge, whose id it shares. */
export const Thread = Type.Object({
  id: Id,
  kind: OneOf(['invite', 'challenge']),
  startAt: Instant,
  partner: Nullable(AthleteSummary),
});
export type Thread = Static<typeof Thread>;

export const Message = Type.Object({
  id: Id,
  threadId: Id,
  position: Type.Integer({ description: 'Rises by one with each message of the thread.' }),
  senderId: Id,
  body: Type.String(),
  sentAt: Instant,
});
export type Message = Static<typeof Message>;

export const MessageInput = Type.Object({ id: Type.Optional(NewId), body: Text(MESSAGE_LENGTH) });
export type MessageInput = Static<typeof MessageInput>;
