import type { SuggestedSession } from '@jiu-jitsu/domain/schemas/training';

import { logSession, suggestedSessionsRead, type SessionEntry } from '@/api/training';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay } from '@/store/outbox/overlays';

const OVERLAYS = [
  overlay<SuggestedSession[], SessionEntry>(logSession, (suggestions, { inviteId }) =>
    suggestions.filter((suggestion) => suggestion.inviteId !== inviteId),
  ),
];

/** The log entry that a completed invite offers, until it has been logged. */
export function useSuggestedSession(inviteId: string | undefined) {
  const query = useRead(suggestedSessionsRead, undefined, { skip: !inviteId });
  const suggestions = useWithQueuedWrites(query.currentData?.items, OVERLAYS);
  return suggestions?.find((each) => each.inviteId === inviteId);
}
