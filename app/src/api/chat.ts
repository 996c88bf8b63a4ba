import type { Message } from '@jiu-jitsu/domain/schemas/chat';

import { baseApi } from './baseApi';
import { callOf, defineRead, dropItems } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Messages: true;
  }
}

export const threadRead = defineRead({
  request: (id: string) => route('GET /threads/:id', { params: { id } }),
  tags: ['Meetups'],
  withoutBlocked: (thread, isBlocked) => (isBlocked(thread.partner?.id) ? null : thread),
});

export const messagesRead = defineRead({
  request: (id: string) => route('GET /threads/:id/messages', { params: { id } }),
  tags: ['Messages', 'Meetups'],
  withoutBlocked: dropItems(({ senderId }) => senderId),
});

/** Shows a message at once if it is the thread's next. Any other is left to the refetch, which fills the gap. */
export const showArrived = (message: Message) =>
  baseApi.util.updateQueryData('pages', callOf(messagesRead, message.threadId), ({ pages: [newest] }) => {
    const messages = (newest?.items ?? []) as Message[];
    if (message.position === (messages[0]?.position ?? 0) + 1) messages.unshift(message);
  });

export type OutgoingMessage = Omit<Message, 'position'> & { partnerName?: string };

export const sendMessage = defineWrite({
  kind: 'message.send',
  label: 'chat.message',
  request: ({ threadId, id, body }: OutgoingMessage) =>
    route('POST /threads/:id/messages', { params: { id: threadId }, body: { id, body } }),
  frame: ({ threadId, id, body }) => ({ type: 'message:send', threadId, id, body }),
  invalidates: ['Messages'],
  about: ({ threadId, partnerName }) => ({ name: partnerName, link: { name: 'Chat', params: { id: threadId } } }),
  typedText: ({ body }) => body,
});
