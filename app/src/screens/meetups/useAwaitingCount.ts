import type { AwaitingCounts } from '@jiu-jitsu/domain/schemas/meetups';

import { awaitingCountsRead, moveMeetup, type MoveInput } from '@/api/meetups';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay } from '@/store/outbox/overlays';

const NONE: AwaitingCounts = { answers: 0, results: 0 };
const OVERLAYS = [
  overlay<AwaitingCounts, MoveInput>(moveMeetup, (counts, { meetup }, isWaiting) =>
    isWaiting && meetup.status === 'pending' && meetup.turn === meetup.side
      ? { ...counts, answers: Math.max(0, counts.answers - 1) }
      : counts,
  ),
];

export function useAwaitingCounts(): AwaitingCounts {
  return useWithQueuedWrites(useRead(awaitingCountsRead).data ?? NONE, OVERLAYS);
}

export function useAwaitingCount(): number {
  const { answers, results } = useAwaitingCounts();
  return answers + results;
}
