import type { Message, Thread } from '@jiu-jitsu/domain/schemas/chat';
import type { Page } from '@jiu-jitsu/domain/schemas/common';

import { defineWrite } from '@/store/outbox/defineWrite';

import { baseApi, BY_CURSOR } from './baseApi';

const threadUrl = (id: string) => `/threads/${encodeURIComponent(id)}`;

const chatApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    thread: build.query<Thread, string>({ query: (id) => ({ url: threadUrl(id) }), providesTags: ['Meetups'] }),
    messages: build.infiniteQuery<Page<Message>, string, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: `${threadUrl(queryArg)}/messages`,
        params: { cursor: pageParam || undefined },
      }),
      providesTags: ['Messages', 'Meetups'],
    }),
  }),
});

export const { useThreadQuery, useMessagesInfiniteQuery } = chatApi;

/** Shows a message at once if it is the thread's next. Any other is left to the refetch, which fills the gap. */
export const showArrived = (message: Message) =>
  chatApi.util.updateQueryData('messages', message.threadId, ({ pages: [newest] }) => {
    if (message.position === (newest?.items[0]?.position ?? 0) + 1) newest?.items.unshift(message);
  });

export type OutgoingMessage = Omit<Message, 'position'>;

export const sendMessage = defineWrite<OutgoingMessage, Message>({
  kind: 'message.send',
  label: 'chat.message',
  request: ({ threadId, id, body }) => ({
    method: 'POST',
    url: `${threadUrl(threadId)}/messages`,
    data: { id, body },
    frame: { type: 'message:send', threadId, id, body },
  }),
  invalidates: ['Messages'],
  typedText: ({ body }) => body,
});
