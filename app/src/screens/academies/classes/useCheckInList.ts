import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useState } from 'react';

import { regularsRead } from '@/api/classes';
import { useRead } from '@/hooks/useRead';

import { useMatchingMembers } from '../members/useRoster';
import { useClassLists } from './useClassLists';
import { usePeople, type Person } from './usePeople';
import type { ShownLesson } from './useTimetable';

export interface Attendee extends Person {
  isPresent: boolean;
  hasConfirmed: boolean;
  isWaiting: boolean;
  /** Set on the first of each group. */
  heading?: 'expected' | 'others';
}

const headed = (attendees: Attendee[], heading: Attendee['heading']) =>
  attendees.map((attendee, index) => (index === 0 ? { ...attendee, heading } : attendee));

/** Everyone whom staff can tick for a lesson: those expected first, then the rest of the roster, or those `typed` finds. */
export function useCheckInList(academy: Academy, lesson: ShownLesson, typed: string) {
  const { query, guests, listFor } = useClassLists(academy, lesson.date);
  const { query: rosterQuery, people } = usePeople(academy.id, guests);
  const regulars = useRead(regularsRead, academy.id);
  const list = listFor(lesson);
  // Whoever is ticked on this screen stays where the finger found them.
  const [tickedHere, setTickedHere] = useState<ReadonlyMap<string, boolean>>(new Map());
  const found = useMatchingMembers(academy.id, people, typed);

  const regularIds = regulars.currentData?.items.find(({ classId }) => classId === lesson.classId)?.memberIds;
  const among = (ids: string[] = []) => {
    const set = new Set(ids);
    return ({ id, athleteId }: Person) => set.has(id) || set.has(athleteId ?? id);
  };
  const [isPresent, hasConfirmed, isWaiting, isRegular] = [
    among(list?.present),
    among(list?.confirmed),
    among(list?.waiting),
    among(regularIds),
  ];
  const isExpected = (person: Person) =>
    tickedHere.get(person.id) ??
    (isPresent(person) || hasConfirmed(person) || (person.isOnRoster && isRegular(person)));

  const attendees = found.map((person) => ({
    ...person,
    isPresent: isPresent(person),
    hasConfirmed: hasConfirmed(person),
    isWaiting: isWaiting(person),
  }));
  const others = attendees.filter((each) => !isExpected(each) && (each.isOnRoster || each.isPresent));
  const suits = (each: Attendee) => each.isChild === (lesson.kind === 'children');
  const grouped = [
    ...headed(attendees.filter(isExpected), 'expected'),
    ...headed([...others.filter(suits), ...others.filter((each) => !suits(each))], 'others'),
  ];

  const isReady = list && rosterQuery.currentData && (regulars.currentData || regulars.error);
  return {
    /** The first of the reads that has yet to arrive. */
    query: list
      ? { ...rosterQuery, currentData: isReady ? rosterQuery.currentData : undefined }
      : { ...rosterQuery, ...query, currentData: undefined },
    list,
    attendees: isReady ? (typed ? attendees : grouped) : [],
    keepInPlace: (person: Person) => {
      if (!typed) setTickedHere((current) => new Map(current).set(person.id, isExpected(person)));
    },
  };
}
