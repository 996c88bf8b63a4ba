import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { DAY_MS, shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { snapToGrid, type Point } from '@jiu-jitsu/domain/geo';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { NearbyLesson } from '@jiu-jitsu/domain/schemas/classes';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { isSameLesson, type ClassKind, type DayPart } from '@jiu-jitsu/domain/timetable';
import { useState } from 'react';

import { nearbyLessonsRead, setConfirmed } from '@/api/classes';
import { useItems } from '@/components/PagedList';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useEveryPage, usePagedRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, type Shown } from '@/store/outbox/overlays';

/** A chosen city, or a position with where it came from. With neither, the athlete's own city is meant. */
interface Place {
  city?: Region | null;
  point?: Point;
  source?: 'you' | 'map';
}

interface Filters {
  kind: ClassKind[];
  part?: DayPart;
  welcomesVisitors?: true;
}

export type NearbySearch = ReturnType<typeof useNearbyLessons>;

const FILLS_A_SCREEN = 10;

const ON_LESSONS = [
  overlay(setConfirmed, (lessons: Shown<NearbyLesson>[], input, isWaiting) =>
    lessons.map((lesson): Shown<NearbyLesson> =>
      isSameLesson(lesson, input) && lesson.ownStatus !== 'checked_in'
        ? { ...lesson, ownStatus: input.isConfirmed ? 'confirmed' : null, isWaiting }
        : lesson,
    ),
  ),
];

/** The search for classes near a place. It starts from the map's centre if it is given one. */
export function useNearbyLessons(start: { lat?: number | string; lng?: number | string } = {}) {
  const me = useMe();
  const now = useNow();
  const [place, setPlace] = useState<Place>(() => {
    const point = { lat: Number(start.lat), lng: Number(start.lng) };
    return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? { point, source: 'map' } : {};
  });
  const [filters, setFilters] = useState<Filters>({ kind: [] });
  const [chosenDate, setDate] = useState<CalendarDate>('');

  const city = place.city ?? me.regions[0];
  // The device is where its own position is, so its own date serves there.
  const today = dateAt(place.source === 'you' ? null : (place.city ?? me), now);
  const date = chosenDate > today ? chosenDate : today;
  const weeksAhead = Math.floor((Date.parse(date) - Date.parse(today)) / DAY_MS / 7);

  // An address can end up in logs, so it holds a position only to about a kilometre.
  const where = place.point ? snapToGrid(place.point) : { region: city?.id };
  const query = usePagedRead(nearbyLessonsRead, { ...where, ...filters, date });
  const lessons = useWithQueuedWrites<Shown<NearbyLesson>[]>(useItems(query), ON_LESSONS).filter(
    (lesson) => windowPhase(lesson, now) !== 'closed',
  );
  useEveryPage(query, lessons.length < FILLS_A_SCREEN);

  const isFiltered = filters.kind.length > 0 || filters.part !== undefined || filters.welcomesVisitors !== undefined;
  const firstDay = shiftDays(today, 7 * weeksAhead);
  return {
    query,
    lessons,
    now,
    today,
    firstDay,
    date,
    setDate,
    place,
    setPlace,
    city,
    filters,
    setFilters,
    isFiltered,
  };
}
