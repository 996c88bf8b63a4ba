import type { Message, MessageInput, Thread } from '@jiu-jitsu/domain/schemas/chat';
import { Whole, type Page } from '@jiu-jitsu/domain/schemas/common';
import { sql } from 'kysely';

import { lockAthletes, requireVisibleAthlete } from '../athletes/lookup';
import { summarize } from '../athletes/summary';
import { newId } from '../db/ids';
import { ApiError } from '../http/errors';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { requireMeetup } from '../meetups/lookup';
import { pushService } from '../notifications/pushService';
import { publish } from '../realtime/publish';
import type { MessageRow } from './tables';

const paging = keysetPaging(Whole({ min: 1, max: 2 ** 31 - 1 }));

const present = (row: MessageRow): Message => ({ ...row, sentAt: row.sentAt.toISOString() });

export async function readThread(context: RequestContext, id: string): Promise<Thread> {
  const { kind, startAt, otherId } = await requireMeetup(context, id);
  const partner = otherId === null ? null : summarize(await requireVisibleAthlete(context, otherId), context.language);
  return { id, kind, startAt: startAt.toISOString(), partner };
}

export async function listMessages(context: RequestContext, threadId: string, cursor?: string): Promise<Page<Message>> {
  await requireMeetup(context, threadId);
  const before = paging.read(cursor);
  const all = context.db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .orderBy('position', 'desc')
    .limit(paging.limit);
  const rows = await (before === null ? all : all.where('position', '<', before)).execute();
  return paging.page(rows, (row) => row.position, present);
}

/** Nobody, unless the viewer is one of them. */
const partiesOf = (threadId: string, viewerId: string) =>
  sql<string>`(select unnest(array[from_id, to_id]) from meetups where id = ${threadId} and ${viewerId} in (from_id, to_id))`;

export async function sendMessage(context: RequestContext, threadId: string, input: MessageInput): Promise<Message> {
  const { db, now, viewer } = context;
  // The lock puts the pair's messages in one order, and keeps a block from passing between check and write.
  await lockAthletes(db, partiesOf(threadId, viewer.id));
  const { otherId } = await requireMeetup(context, threadId);
  if (otherId === null) throw new ApiError(409, 'chat_closed', 'The other athlete deleted their account.');

  const row = await db
    .insertInto('messages')
    .values({
      id: input.id ?? newId(),
      threadId,
      position: sql<number>`(select coalesce(max(position), 0) + 1 from messages where thread_id = ${threadId})`,
      senderId: viewer.id,
      body: input.body.trim(),
      sentAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const message = present(row);
  await publish(context, [viewer.id, otherId], { type: 'message:new', message });
  await pushService(context).notify(otherId, { kind: 'message', subjectId: threadId, actorId: viewer.id });
  return message;
}
