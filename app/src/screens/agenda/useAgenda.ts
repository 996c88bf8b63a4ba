import { endOf, timeToKeep } from '@jiu-jitsu/domain/meetups';
import type { PlannedLesson } from '@jiu-jitsu/domain/schemas/agenda';
import { lessonId } from '@jiu-jitsu/domain/timetable';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import { agendaRead } from '@/api/agenda';
import { setConfirmed } from '@/api/classes';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import type { ScreenLink } from '@/navigation/types';
import { overlay, upsertById, withoutId } from '@/store/outbox/overlays';

import { stateOf, type ShownMeetup } from '../meetups/meetupState';
import type { Zoned } from '../meetups/placeTime';
import { useShownMeetups } from '../meetups/useShownMeetups';

/** A stretch of time that is taken, or is about to be. */
export interface Span {
  id: string;
  startAt: string;
  durationMin: number;
}

/** Something that the athlete has agreed to turn up for, and that is not over. */
export type Plan = Span & Zoned & ({ meetup: ShownMeetup } | { lesson: PlannedLesson });

const NONE: never[] = [];

const LESSON_OVERLAYS = [
  overlay(setConfirmed, (lessons: PlannedLesson[], { isConfirmed, academy, startAt, durationMin, ...lesson }) => {
    const id = lessonId(lesson);
    if (!isConfirmed) return withoutId(lessons, id);
    // A confirmation that 0.1.0 queued says too little to be shown.
    if (!academy || !startAt || !durationMin) return lessons;
    const { id: academyId, name: academyName, timeZone, utcOffsets } = academy;
    return upsertById(lessons, { ...lesson, id, startAt, durationMin, academyId, academyName, timeZone, utcOffsets });
  }),
];

export const endOfSpan = ({ startAt, durationMin }: Span) => endOf({ startAt: new Date(startAt), durationMin });

function planOf(meetup: ShownMeetup, now: Date): Plan[] {
  const state = stateOf(meetup);
  const start = meetup.status === 'accepted' ? state.startAt : timeToKeep(state, now);
  if (!start) return [];
  const { id, timeZone, utcOffsets } = meetup;
  return [{ id, startAt: start.toISOString(), durationMin: state.durationMin, timeZone, utcOffsets, meetup }];
}

/** The agenda with its queued writes. `plans` are by time, and `meetups` also holds those that wait for a result. */
export function useAgenda() {
  const query = useRead(agendaRead);
  const now = useNow();
  const meetups = useShownMeetups(query.currentData?.meetups ?? NONE);
  const lessons = useWithQueuedWrites<PlannedLesson[]>(query.currentData?.lessons ?? NONE, LESSON_OVERLAYS);
  const plans = useMemo(
    () =>
      [...meetups.flatMap((meetup) => planOf(meetup, now)), ...lessons.map((lesson): Plan => ({ ...lesson, lesson }))]
        .filter((plan) => endOfSpan(plan) > now)
        .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt)),
    [meetups, lessons, now],
  );
  return { query, meetups, plans };
}

export function describePlan(plan: Plan, t: TFunction): { title: string; place?: string; link: ScreenLink } {
  if ('lesson' in plan) {
    const { title, academyName, academyId, date } = plan.lesson;
    return { title, place: academyName, link: { name: 'Schedule', params: { id: academyId, date } } };
  }
  const { id, kind, other, place } = plan.meetup;
  return {
    title: t(`calendar.entries.${kind}`, { name: other?.displayName }),
    place: place?.label,
    link: { name: kind === 'invite' ? 'Invite' : 'Challenge', params: { id } },
  };
}
