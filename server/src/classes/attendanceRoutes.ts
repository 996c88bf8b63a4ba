import {
  Attendance,
  CheckIn,
  ClassList,
  ClassLists,
  FromQuery,
  MemberAttendance,
  OnDate,
  Regulars,
  Tick,
} from '@jiu-jitsu/domain/schemas/classes';
import { CalendarDate, Cursor, Id, IdParams } from '@jiu-jitsu/domain/schemas/common';
import Type from 'typebox';

import { sendCsv } from '../csv';
import { route } from '../http/route';
import { requireMember } from '../members/lookup';
import { requireRole } from '../members/roles';
import { checkIn, confirm, withdraw } from './attendance';
import { attendanceCsv } from './attendanceCsv';
import { classList, classLists, regularsOf } from './classLists';
import { attendanceOf } from './history';
import { requireClass } from './lessons';
import { rangeFrom } from './schedule';
import { tick } from './ticks';

const params = IdParams;
const MemberParams = Type.Object({ id: Id, memberId: Id });

export const attendanceRoutes = [
  route(
    {
      method: 'POST',
      url: '/classes/:id/confirm',
      summary: 'Confirm that you will attend a class on a date',
      params,
      body: OnDate,
      reply: Attendance,
    },
    async (context, { params, body }) => confirm(context, await requireClass(context, params.id, 'visitor'), body.date),
  ),
  route(
    { method: 'POST', url: '/classes/:id/withdraw', summary: 'Withdraw a confirmation', params, body: OnDate },
    async (context, { params, body }) =>
      withdraw(context, await requireClass(context, params.id, 'visitor'), body.date),
  ),
  route(
    {
      method: 'POST',
      url: '/classes/:id/check-in',
      summary: 'Check in to a class, from where you stand',
      params,
      body: CheckIn,
      reply: Attendance,
    },
    async (context, { params, body }) =>
      checkIn(context, await requireClass(context, params.id, 'visitor'), body.date, body.location ?? null),
  ),
  route(
    {
      method: 'PUT',
      url: '/classes/:id/attendance/:userId',
      summary: 'Tick or untick a member, or a follower who walked in, until 14 days after the class. Staff only',
      params: Type.Object({ id: Id, userId: Id }),
      body: Tick,
    },
    async (context, { params, body }) =>
      tick(context, await requireClass(context, params.id, 'coach'), params.userId, body),
  ),
  route(
    {
      method: 'GET',
      url: '/classes/:id/attendance',
      summary: 'Who confirmed or attended a class on a date. Staff only',
      params,
      query: Type.Object({ ...OnDate.properties, cursor: Cursor }),
      reply: ClassList,
    },
    async (context, { params, query }) =>
      classList(context, await requireClass(context, params.id, 'coach'), query.date, query.cursor),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/attendance',
      summary: 'Every class list from a week ago on, or of the week from a date. Staff only',
      params,
      query: FromQuery,
      reply: ClassLists,
    },
    async (context, { params, query }) => {
      const academy = await requireRole(context, params.id, 'coach');
      return classLists(context, academy.id, rangeFrom(context, academy, query.from));
    },
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/attendance.csv',
      summary: 'The attendance of up to 366 days as CSV, the last 30 by default. Staff only',
      params,
      query: Type.Object({ ...FromQuery.properties, to: Type.Optional(CalendarDate) }),
    },
    async (context, { params, query, response }) => {
      const academy = await requireRole(context, params.id, 'coach');
      return sendCsv(response, 'attendance.csv', await attendanceCsv(context, academy, query));
    },
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/regulars',
      summary: 'Who came to each class in the last four weeks. Staff only',
      params,
      reply: Regulars,
    },
    async (context, { params }) => regularsOf(context, await requireRole(context, params.id, 'coach')),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/members/:memberId/attendance',
      summary: 'The classes that a member came to, newest first. Staff only',
      params: MemberParams,
      query: Type.Object({ since: Type.Optional(CalendarDate), cursor: Cursor }),
      reply: MemberAttendance,
    },
    async (context, { params, query }) => {
      const academy = await requireRole(context, params.id, 'coach');
      return attendanceOf(context.db, await requireMember(context.db, academy.id, params.memberId), query);
    },
  ),
];
