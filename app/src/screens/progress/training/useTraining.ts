import type { Activity } from '@jiu-jitsu/domain/schemas/training';
import { streaksOn, weekRuns } from '@jiu-jitsu/domain/training';

import {
  activityRead,
  deleteSession,
  editSession,
  logSession,
  trainingLogRead,
  type SessionEntry,
} from '@/api/training';
import { useItems } from '@/components/PagedList';
import { useMe } from '@/hooks/useMe';
import { usePagedRead, useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { recordOverlays, type Overlay, type Shown } from '@/store/outbox/overlays';

import { latestFirst, useLifetime } from '../entries';

const OVERLAYS = recordOverlays<SessionEntry>({ add: logSession, edit: editSession, remove: deleteSession });

export function useSessions() {
  const query = usePagedRead(trainingLogRead);
  return { query, sessions: latestFirst(useWithQueuedWrites(useItems<Shown<SessionEntry>>(query), OVERLAYS)) };
}

export type ShownActivity = Pick<Activity, 'today' | 'currentStreak' | 'bestStreak'> & {
  days: { date: string; count: number }[];
};

/** The server's count, or the same count made here when it lacks queued sessions or dates from another day. */
export function useOwnActivity() {
  const me = useMe();
  const { today } = useLifetime();
  const query = useRead(activityRead, me.id);
  const read = query.currentData;
  const known = read?.days.flatMap(({ date, sessionIds }) => sessionIds.map((id) => ({ id, date }))) ?? [];
  const sessions = useWithQueuedWrites(known, OVERLAYS as Overlay<typeof known>[]);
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
