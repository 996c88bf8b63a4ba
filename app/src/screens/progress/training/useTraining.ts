import type { Activity } from '@jiu-jitsu/domain/schemas/training';
import { streaksOn, weekRuns } from '@jiu-jitsu/domain/training';

import {
  deleteSession,
  editSession,
  logSession,
  useActivityQuery,
  useTrainingLogInfiniteQuery,
  type SessionEntry,
} from '@/api/training';
import { useItems } from '@/components/PagedList';
import { useMe } from '@/hooks/useMe';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import type { Shown } from '@/store/outbox/defineWrite';

import { entryOverlays, latestFirst, useLifetime } from '../entries';

type Dated = Pick<SessionEntry, 'id' | 'date'>;

const LOG_OVERLAYS = entryOverlays([logSession, editSession], deleteSession);
const DATE_OVERLAYS = entryOverlays<Dated>([logSession, editSession], deleteSession);

export function useSessions() {
  const query = useTrainingLogInfiniteQuery();
  return { query, sessions: latestFirst(useWithQueuedWrites(useItems<Shown<SessionEntry>>(query), LOG_OVERLAYS)) };
}

export type ShownActivity = Pick<Activity, 'today' | 'currentStreak' | 'bestStreak'> & {
  days: { date: string; count: number }[];
};

/** The server's count, or the same count made here when it lacks queued sessions or dates from another day. */
export function useOwnActivity() {
  const me = useMe();
  const { today } = useLifetime();
  const query = useActivityQuery(me.id);
  const read = query.currentData;
  const known = read?.days.flatMap(({ date, sessionIds }) => sessionIds.map((id) => ({ id, date }))) ?? [];
  const sessions = useWithQueuedWrites(known, DATE_OVERLAYS);
  if (read && sessions === known && read.today === today) return { query, activity: read };

  const counts = new Map<string, number>();
  for (const { date } of sessions) counts.set(date, (counts.get(date) ?? 0) + 1);
  const counted = streaksOn(weekRuns([...(read?.earlierWeeks ?? []), ...counts.keys()]), today);
  const activity: ShownActivity = {
    today,
    days: [...counts].map(([date, count]) => ({ date, count })),
    // With no copy of the log, the profile's figures are the least that is true.
    currentStreak: Math.max(counted.currentStreak, read ? 0 : me.currentStreak),
    bestStreak: Math.max(counted.bestStreak, read ? 0 : me.bestStreak),
  };
  return { query, activity };
}
