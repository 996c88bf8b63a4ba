import type { Thread } from '@jiu-jitsu/domain/schemas/chat';
import { useMemo } from 'react';

import { messagesRead, sendMessage, threadRead, type OutgoingMessage } from '@/api/chat';
import { useItems } from '@/components/PagedList';
import { usePagedRead, useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { useStoreSelector } from '@/store/hooks';
import { overlay, type Shown } from '@/store/outbox/overlays';

export type ShownMessage = Shown<OutgoingMessage>;

/** A thread and its messages, newest first, with those that are still queued. */
export function useChat(id: string) {
  const threadQuery = useRead(threadRead, id);
  const query = usePagedRead(messagesRead, id);
  const overlays = useMemo(
    () => [
      overlay<ShownMessage[], OutgoingMessage>(sendMessage, (shown, message, isWaiting) =>
        message.threadId !== id || shown.some((each) => each.id === message.id)
          ? shown
          : [{ ...message, isWaiting }, ...shown],
      ),
    ],
    [id],
  );
  const messages = useWithQueuedWrites<ShownMessage[]>(useItems(query), overlays);
  // An invite or challenge written offline has a chat before the server knows of it.
  const isUnsent = useStoreSelector(({ outbox }) =>
    outbox.some(({ state, request }) => state !== 'refused' && (request.data as Partial<Thread>)?.id === id),
  );

  const thread = threadQuery.currentData;
  const isGone = !isUnsent && [threadQuery, query].some(({ error }) => error?.status === 404);
  return { thread, query, messages, isUnsent, isGone };
}
