import type { Activity } from '@jiu-jitsu/domain/schemas/training';
import { matHours, notesMatcher, streaksOn, weekRuns } from '@jiu-jitsu/domain/training';

import { isUnreachable } from '@/api/failure';
import {
  activityRead,
  deleteSession,
  editSession,
  logSession,
  trainingLogRead,
  type LogFilter,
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

/** The sessions that fit `filter`. With no signal they are those of the log's copy, and `isPartial` may say so. */
export function useFilteredSessions({ q = '', date }: LogFilter) {
  const log = useSessions();
  const isFiltered = q !== '' || date !== undefined;
  const query = usePagedRead(trainingLogRead, { q: q || undefined, date }, { skip: !isFiltered });
  const found = latestFirst(useWithQueuedWrites(useItems<Shown<SessionEntry>>(query), OVERLAYS));
  if (!isFiltered) return { ...log, isPartial: false };

  const matches = notesMatcher(q);
  const fits = (session: SessionEntry) => matches(session.notes) && (!date || session.date === date);
  if (query.currentData || !query.error || !isUnreachable(query.error)) {
    return { query, sessions: found.filter(fits), isPartial: false };
  }
  const copy = { ...log.query, hasNextPage: false };
  return { query: copy, sessions: log.sessions.filter(fits), isPartial: log.query.hasNextPage };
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
  const known =
    read?.days.flatMap(({ date, sessionIds, minutes }) =>
      sessionIds.map((id, at) => ({ id, date, durationMin: minutes[at] ?? 0 })),
    ) ?? [];
  const sessions = useWithQueuedWrites(known, OVERLAYS as Overlay<typeof known>[]);
  const hours = read && matHours([...read.earlierMinutes, ...sessions], today, read.promotedOn);
  if (read && sessions === known && read.today === today) return { query, activity: read, hours };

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
  return { query, activity, hours };
}
