import { attendanceStatus } from '@jiu-jitsu/domain/attendance';
import { Attendance, CheckIn, OnDate, Roster, Tick } from '@jiu-jitsu/domain/schemas/classes';
import { Cursor, Id, IdParams } from '@jiu-jitsu/domain/schemas/common';
import Type from 'typebox';

import { inNameOrder, NamePosition } from '../academies/nameOrder';
import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import { keysetPaging } from '../http/paging';
import { route } from '../http/route';
import { checkIn, confirm, tick, withdraw } from './attendance';
import { requireClass, requireLesson, requireOwnClass } from './lessons';

const paging = keysetPaging(NamePosition, 250);

export const attendanceRoutes = [
  route(
    {
      method: 'POST',
      url: '/classes/:id/confirm',
      summary: 'Confirm that you will attend a class on a date',
      params: IdParams,
      body: OnDate,
      reply: Attendance,
    },
    async (context, { params, body }) => confirm(context, await requireClass(context.db, params.id), body.date),
  ),
  route(
    {
      method: 'POST',
      url: '/classes/:id/withdraw',
      summary: 'Withdraw a confirmation',
      params: IdParams,
      body: OnDate,
    },
    async (context, { params, body }) => withdraw(context, await requireClass(context.db, params.id), body.date),
  ),
  route(
    {
      method: 'POST',
      url: '/classes/:id/check-in',
      summary: 'Check in to a class, from where you stand',
      params: IdParams,
      body: CheckIn,
      reply: Attendance,
    },
    async (context, { params, body }) =>
      checkIn(context, await requireClass(context.db, params.id), body.date, body.location ?? null),
  ),
  route(
    {
      method: 'PUT',
      url: '/classes/:id/attendance/:userId',
      summary: 'Tick or untick a student, or add a follower who walked in. Admin only',
      params: Type.Object({ id: Id, userId: Id }),
      body: Tick,
    },
    async (context, { params, body }) =>
      tick(context, await requireOwnClass(context.db, params.id, context.viewer.id), params.userId, body),
  ),
  route(
    {
      method: 'GET',
      url: '/classes/:id/attendance',
      summary: 'Who confirmed or attended a class on a date. Admin only',
      params: IdParams,
      query: Type.Object({ ...OnDate.properties, cursor: Cursor }),
      reply: Roster,
    },
    async ({ db, viewer, now, language }, { params, query }) => {
      const weekly = await requireOwnClass(db, params.id, viewer.id);
      const lesson = await requireLesson(db, weekly, query.date, now);
      // No visibleTo: the admin keeps a blocked student on this list.
      const listed = db
        .selectFrom('attendance')
        .innerJoin('athletes', 'athletes.id', 'athleteId')
        .select([...SUMMARY_COLUMNS, 'hasConfirmed', 'checkedInAt'])
        .where((row) => row.and({ classId: weekly.id, date: query.date }));
      const page = paging.page(
        await inNameOrder(listed, paging.read(query.cursor)).limit(paging.limit).execute(),
        ({ sortName, id }) => [sortName, id],
        (row) => ({
          ...summarize(row, language),
          hasConfirmed: row.hasConfirmed,
          status: attendanceStatus(row.checkedInAt !== null, lesson, now),
        }),
      );
      return { ...page, lesson: { ...lesson, timeZone: weekly.timeZone } };
    },
  ),
];
