import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { ClassLists } from '@jiu-jitsu/domain/schemas/classes';
import { isSameLesson, type LessonKey } from '@jiu-jitsu/domain/timetable';

import { classListsRead, regularsRead, tickStudent } from '@/api/classes';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay } from '@/store/outbox/overlays';

import { usePeople } from './usePeople';
import { isStaff, weekToRead } from './useTimetable';

export type ClassList = ClassLists['lists'][number] & { waiting?: string[] };
type Lists = Omit<ClassLists, 'lists'> & { lists: ClassList[] };

function listOf(lists: Lists | undefined, { classId, date }: LessonKey): ClassList {
  return (
    lists?.lists.find((list) => isSameLesson(list, { classId, date })) ?? { classId, date, confirmed: [], present: [] }
  );
}

const ON_LISTS = [
  overlay(tickStudent, (all: Lists, { student, isPresent, ...lesson }, isWaiting): Lists => {
    const id = all.guests.find(({ athleteId }) => athleteId === student.id)?.id ?? student.id;
    const list = listOf(all, lesson);
    const others = list.present.filter((each) => each !== id);
    const ticked = {
      ...list,
      present: isPresent ? [...others, id] : others,
      waiting: isWaiting ? [...(list.waiting ?? []), id] : list.waiting,
    };
    return { ...all, lists: [...all.lists.filter((each) => each !== list), ticked] };
  }),
];

/** For staff: who is on each lesson's list in the week of `date`, with the queued ticks. */
export function useClassLists(academy: Academy, date?: CalendarDate) {
  const query = useRead(classListsRead, weekToRead(academy, date, useNow()), { skip: !isStaff(academy) });
  const lists = useWithQueuedWrites<Lists | undefined>(query.currentData, ON_LISTS);
  return { query, guests: lists?.guests, listFor: (lesson: LessonKey) => lists && listOf(lists, lesson) };
}

/** Puts on the device what else taking attendance needs, for a gym with no signal. It draws nothing. */
export function KeepListsOnDevice({ academy }: { academy: Academy }) {
  usePeople(academy.id);
  useRead(regularsRead, academy.id);
  return null;
}
