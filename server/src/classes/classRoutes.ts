import { ClassInput, NewClass, ScheduledLesson, WeeklyClass } from '@jiu-jitsu/domain/schemas/classes';
import { CalendarDate, IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import Type from 'typebox';

import { requireAcademy, requireOwnAcademy } from '../academies/lookup';
import type { AcademyRow } from '../academies/tables';
import { newId } from '../db/ids';
import { notFound } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import { addClass, changeClass, removeClass, weeklyClasses } from './classes';
import { requireClass } from './lessons';
import { weekOfLessons, withInstructors } from './schedule';
import type { ClassRow } from './tables';

async function ownAcademyOfClass(context: RequestContext, classId: string): Promise<AcademyRow> {
  const { academyId, removedAt } = await requireClass(context.db, classId);
  if (removedAt) throw notFound();
  return requireOwnAcademy(context, academyId);
}

async function presentClass(context: RequestContext, academy: AcademyRow, weekly: ClassRow): Promise<WeeklyClass> {
  const [presented] = await withInstructors(context, academy, [weekly]);
  return presented as WeeklyClass;
}

export const classRoutes = [
  route(
    {
      method: 'GET',
      url: '/academies/:id/classes',
      summary: 'All of an academy’s weekly classes',
      params: IdParams,
      reply: Page(WeeklyClass),
    },
    async (context, { params }) => {
      const academy = await requireAcademy(context, params.id);
      const classes = await weeklyClasses(context.db, academy.id);
      return { items: await withInstructors(context, academy, classes), nextCursor: null };
    },
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/schedule',
      summary: 'Seven days of classes with your attendance, from today or from a date',
      params: IdParams,
      query: Type.Object({ from: Type.Optional(CalendarDate) }),
      reply: Page(ScheduledLesson),
    },
    async (context, { params, query }) => ({
      items: await weekOfLessons(context, await requireAcademy(context, params.id), query.from),
      nextCursor: null,
    }),
  ),
  route(
    {
      method: 'POST',
      url: '/academies/:id/classes',
      summary: 'Add a weekly class to your academy',
      params: IdParams,
      body: NewClass,
      status: 201,
      reply: WeeklyClass,
    },
    async (context, { params, body }) => {
      const academy = await requireOwnAcademy(context, params.id);
      return presentClass(context, academy, await addClass(context, academy, body.id ?? newId(), body));
    },
  ),
  route(
    {
      method: 'PUT',
      url: '/classes/:id',
      summary: 'Change a class from now on',
      params: IdParams,
      body: ClassInput,
      reply: WeeklyClass,
    },
    async (context, { params, body }) => {
      const academy = await ownAcademyOfClass(context, params.id);
      return presentClass(context, academy, await changeClass(context, academy, params.id, body));
    },
  ),
  route(
    {
      method: 'DELETE',
      url: '/classes/:id',
      summary: 'Remove a class, and keep its past attendance',
      params: IdParams,
    },
    async (context, { params }) => removeClass(context, await ownAcademyOfClass(context, params.id), params.id),
  ),
];
