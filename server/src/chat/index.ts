import { Message, MessageInput, Thread } from '@jiu-jitsu/domain/schemas/chat';
import { CursorQuery, IdParams, NewId, Page } from '@jiu-jitsu/domain/schemas/common';
import Type from 'typebox';

import { route } from '../http/route';
import { compileCheck } from '../http/validation';
import { publish } from '../realtime/publish';
import type { Feature } from '../services';
import { listMessages, readThread, sendMessage } from './messages';

const THREAD_MESSAGES = { url: '/threads/:id/messages', params: IdParams };
const checkThreadId = compileCheck(Type.Object({ threadId: NewId }));

export const chat: Feature = {
  socketWrites: [
    {
      type: 'message:send',
      toRequest({ threadId, ...payload }) {
        checkThreadId({ threadId });
        return { url: `/threads/${threadId as string}/messages`, payload };
      },
    },
  ],

  routes: [
    route(
      { method: 'GET', url: '/threads/:id', summary: 'Whom a chat is with', params: IdParams, reply: Thread },
      (context, { params }) => readThread(context, params.id),
    ),
    route(
      {
        ...THREAD_MESSAGES,
        method: 'GET',
        summary: 'Messages, newest first',
        query: CursorQuery,
        reply: Page(Message),
      },
      (context, { params, query }) => listMessages(context, params.id, query.cursor),
    ),
    route(
      {
        ...THREAD_MESSAGES,
        method: 'POST',
        summary: 'Send a message',
        body: MessageInput,
        reply: Message,
        status: 201,
      },
      (context, { params, body }) => sendMessage(context, params.id, body),
    ),
  ],

  // Their messages go by cascade; the devices of those who read them are told to read again.
  async onAthleteDeleting(context, { id }) {
    const readers = await context.db
      .selectFrom('meetups')
      .select(['fromId', 'toId'])
      .distinct()
      .where('id', 'in', (query) => query.selectFrom('messages').select('threadId').where('senderId', '=', id))
      .execute();
    const readerIds = readers.flatMap(({ fromId, toId }) => [fromId, toId]).filter((each) => each !== id);
    await publish(context, readerIds, { type: 'resync' });
  },
};
