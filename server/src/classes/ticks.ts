// Ticks by staff. They may wait for a signal, so the one made last stands, in whatever order they arrive.
import { CORRECTION_DAYS, correctionWindow, windowPhase } from '@jiu-jitsu/domain/attendance';
import type { Tick } from '@jiu-jitsu/domain/schemas/classes';
import type { Lesson } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';

import { ApiError } from '../http/errors';
import type { RequestContext } from '../http/route';
import { requireAttendee } from '../members/admit';
import { findMember } from '../members/lookup';
import type { MemberRow } from '../members/tables';
import { unlogClassSessions } from '../progress/classSessions';
import type { Context } from '../services';
import { addEntry, announceEntry, isEntry, tooEarly } from './attendance';
import { logAttendance } from './history';
import { refuseCancelled, requireLesson, type ClassAtAcademy } from './lessons';

/** How far a device's clock may run behind the server's. */
const CLOCK_SLACK_MS = 60_000;

const isClearlyAfter = (stored: Date, at: Date) => stored.getTime() > at.getTime() + CLOCK_SLACK_MS;

async function addTick(context: Context, weekly: ClassAtAcademy, lesson: Lesson, member: MemberRow, at: Date) {
  const where = isEntry(lesson.classId, lesson.date, member);
  const last = await context.db.selectFrom('unticks').select('untickedAt').where(where).executeTakeFirst();
  if (last && isClearlyAfter(last.untickedAt, at)) return;
  const visit = { checkedInAt: at, isOwnVisit: member.nameSource === 'account' };
  const { hasConfirmed } = await addEntry(context, weekly, lesson, member, visit);
  // An academy does not write in the log of someone who has left it, unless they said that they would come.
  if (hasConfirmed || member.status !== 'left') await logAttendance(context, member, lesson);
}

async function untick(context: Context, weekly: ClassAtAcademy, lesson: Lesson, member: MemberRow, at: Date) {
  const { db } = context;
  const { classId, date } = lesson;
  await db
    .insertInto('unticks')
    .values({ memberId: member.id, classId, date, untickedAt: at })
    .onConflict((conflict) =>
      conflict
        .columns(['memberId', 'classId', 'date'])
        .doUpdateSet({ untickedAt: sql`greatest(unticks.unticked_at, excluded.unticked_at)` }),
    )
    .execute();

  const where = isEntry(classId, date, member);
  const entry = await db.selectFrom('attendance').selectAll().where(where).executeTakeFirst();
  if (!entry?.checkedInAt || isClearlyAfter(entry.checkedInAt, at)) return;
  const onlyConfirmed = { checkedInAt: null, loggedFor: null, isOwnVisit: false };
  if (entry.hasConfirmed) await db.updateTable('attendance').set(onlyConfirmed).where(where).execute();
  else await db.deleteFrom('attendance').where(where).execute();
  if (entry.loggedFor) await unlogClassSessions(context, entry.loggedFor, [{ classId, date }]);
  await announceEntry(context, weekly, member);
}

/** A tick or its removal, judged at `tickedAt`. */
export async function tick(context: RequestContext, weekly: ClassAtAcademy, memberId: string, input: Tick) {
  const { db, now } = context;
  const at = input.tickedAt && new Date(input.tickedAt) < now ? new Date(input.tickedAt) : now;
  const lesson = await requireLesson(db, weekly, input.date, at);
  const phase = windowPhase(correctionWindow(lesson), at);
  if (phase === 'early') throw tooEarly();
  if (phase === 'closed') {
    const days = CORRECTION_DAYS;
    throw new ApiError(422, 'too_late_to_correct', `A list can be corrected for ${days} days.`, { values: { days } });
  }

  if (input.isPresent) {
    refuseCancelled(lesson);
    await addTick(context, weekly, lesson, await requireAttendee(context, weekly.academyId, memberId), at);
  } else {
    const member = await findMember(db, weekly.academyId, memberId);
    if (member) await untick(context, weekly, lesson, member, at);
  }
}
