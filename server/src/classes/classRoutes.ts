import {
  Cancellation,
  ClassChanges,
  ClassInput,
  Closure,
  FromQuery,
  NearbyLesson,
  NearbyQuery,
  NewClass,
  NewClosure,
  OnDate,
  ScheduledLesson,
  Substitution,
  Timetable,
  WeeklyClass,
} from '@jiu-jitsu/domain/schemas/classes';
import { Id, IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import Type from 'typebox';

import { requireAcademy } from '../academies/lookup';
import type { AcademyRow } from '../academies/tables';
import { newId } from '../db/ids';
import { notFound } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import { requireRole } from '../members/roles';
import { addClass, changeClass, removeClass, weeklyClasses } from './classes';
import { cancelLesson, closeAcademy, reopenAcademy, restoreLesson, substitute } from './exceptions';
import { requireClass } from './lessons';
import { lessonsNear } from './nearby';
import { loadTimetable, presentClasses, rangeFrom, weekOfLessons } from './schedule';
import type { ClassRow } from './tables';

async function requireOwnClass(context: RequestContext, id: string) {
  const weekly = await requireClass(context, id, 'owner');
  if (weekly.removedAt) throw notFound();
  return weekly;
}

async function presentClass(context: RequestContext, academy: AcademyRow, weekly: ClassRow): Promise<WeeklyClass> {
  const [presented] = await presentClasses(context, academy, [weekly]);
  return presented as WeeklyClass;
}

async function editClass(context: RequestContext, id: string, changes: ClassChanges): Promise<WeeklyClass> {
  const before = await requireOwnClass(context, id);
  return presentClass(context, before.academy, await changeClass(context, before, changes));
}

const params = IdParams;

export const classRoutes = [
  route(
    {
      method: 'GET',
      url: '/academies/:id/classes',
      summary: 'All of an academy’s weekly classes',
      params,
      reply: Page(WeeklyClass),
    },
    async (context, { params }) => {
      const academy = await requireAcademy(context, params.id);
      const classes = await weeklyClasses(context.db, academy.id);
      return { items: await presentClasses(context, academy, classes), nextCursor: null };
    },
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/schedule',
      summary: 'Seven days of classes with your attendance, from today or from a date',
      params,
      query: FromQuery,
      reply: Page(ScheduledLesson),
    },
    async (context, { params, query }) => ({
      items: await weekOfLessons(context, await requireRole(context, params.id, 'visitor'), query.from),
      nextCursor: null,
    }),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/timetable',
      summary: 'The weekly classes, closures and stored lessons: from a week ago on, or of the week from a date',
      params,
      query: FromQuery,
      reply: Timetable,
    },
    async (context, { params, query }) => {
      const academy = await requireAcademy(context, params.id);
      return loadTimetable(context, academy, rangeFrom(context, academy, query.from));
    },
  ),
  route(
    {
      method: 'GET',
      url: '/lessons',
      summary: 'One day’s classes in a region, or within 25 km of a city or a position, unless cancelled',
      query: NearbyQuery,
      reply: Page(NearbyLesson),
    },
    (context, { query }) => lessonsNear(context, query),
  ),
  route(
    {
      method: 'POST',
      url: '/academies/:id/classes',
      summary: 'Add a weekly class to your academy',
      params,
      body: NewClass,
      status: 201,
      reply: WeeklyClass,
    },
    async (context, { params, body }) => {
      const academy = await requireRole(context, params.id, 'owner');
      return presentClass(context, academy, await addClass(context, academy, body.id ?? newId(), body));
    },
  ),
  route(
    {
      method: 'PUT',
      url: '/classes/:id',
      summary: 'Change a class from now on',
      params,
      body: ClassInput,
      reply: WeeklyClass,
    },
    (context, { params, body }) => editClass(context, params.id, { instructorId: null, ...body }),
  ),
  route(
    {
      method: 'PATCH',
      url: '/classes/:id',
      summary: 'Change some of a class’s details from now on',
      params,
      body: ClassChanges,
      reply: WeeklyClass,
    },
    (context, { params, body }) => editClass(context, params.id, body),
  ),
  route(
    { method: 'DELETE', url: '/classes/:id', summary: 'Remove a class, and keep its past attendance', params },
    async (context, { params }) => removeClass(context, await requireOwnClass(context, params.id)),
  ),
];

export const exceptionRoutes = [
  route(
    { method: 'POST', url: '/classes/:id/cancel', summary: 'Cancel one date. Staff only', params, body: Cancellation },
    async (context, { params, body }) =>
      cancelLesson(context, await requireClass(context, params.id, 'coach'), body.date, body.note),
  ),
  route(
    { method: 'POST', url: '/classes/:id/restore', summary: 'Undo a cancellation. Staff only', params, body: OnDate },
    async (context, { params, body }) =>
      restoreLesson(context, await requireClass(context, params.id, 'coach'), body.date),
  ),
  route(
    {
      method: 'PUT',
      url: '/classes/:id/instructor',
      summary: 'Change the instructor of one date. Staff only',
      params,
      body: Substitution,
    },
    async (context, { params, body }) =>
      substitute(context, await requireClass(context, params.id, 'coach'), body.date, body.instructorId),
  ),
  route(
    {
      method: 'POST',
      url: '/academies/:id/closures',
      summary: 'Cancel every class on a range of dates. Staff only',
      params,
      body: NewClosure,
      status: 201,
      reply: Closure,
    },
    async (context, { params, body }) => closeAcademy(context, await requireRole(context, params.id, 'coach'), body),
  ),
  route(
    {
      method: 'DELETE',
      url: '/academies/:id/closures/:closureId',
      summary: 'Undo a closure from today on. Staff only',
      params: Type.Object({ id: Id, closureId: Id }),
    },
    async (context, { params }) =>
      reopenAcademy(context, await requireRole(context, params.id, 'coach'), params.closureId),
  ),
];
