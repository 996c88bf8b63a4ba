import { Academy, AcademyChanges, AcademySummary, NewAcademy, OwnAcademy } from '@jiu-jitsu/domain/schemas/academies';
import { IdParams, Page } from '@jiu-jitsu/domain/schemas/common';

import { newId } from '../db/ids';
import { route } from '../http/route';
import { requireRole } from '../members/roles';
import { requireAcademy } from './lookup';
import { presentAcademy, selectSummaries, summarizeAcademy } from './present';
import { changeAcademy, createAcademy, deleteAcademy } from './save';
import { academiesTiedTo, tieColumns } from './ties';

const url = '/academies/:id';

export const academyRoutes = [
  route(
    { method: 'POST', url: '/academies', summary: 'Create an academy', body: NewAcademy, status: 201, reply: Academy },
    async (context, { body }) => presentAcademy(context, await createAcademy(context, body.id ?? newId(), body)),
  ),
  route(
    { method: 'GET', url: '/me/academies', summary: 'All the academies that you own', reply: Page(AcademySummary) },
    async ({ db, viewer, language }) => {
      const owned = await selectSummaries(db).where('ownerId', '=', viewer.id).orderBy('name').execute();
      return { items: owned.map((academy) => summarizeAcademy(academy, language)), nextCursor: null };
    },
  ),
  route(
    {
      method: 'GET',
      url: '/me/memberships',
      summary: 'The academies where you are a member or an instructor, have asked to join, or have been asked',
      reply: Page(OwnAcademy),
    },
    async ({ db, viewer, language }) => {
      const tied = await selectSummaries(db)
        .select(tieColumns(viewer.id))
        .where('academies.id', 'in', academiesTiedTo(viewer.id))
        .orderBy('name')
        .execute();
      return { items: tied.map((row) => ({ ...row, ...summarizeAcademy(row, language) })), nextCursor: null };
    },
  ),
  route(
    { method: 'GET', url, summary: 'An academy’s page', params: IdParams, reply: Academy },
    async (context, { params }) => presentAcademy(context, await requireAcademy(context, params.id)),
  ),
  route(
    { method: 'PATCH', url, summary: 'Change your academy', params: IdParams, body: AcademyChanges, reply: Academy },
    async (context, { params, body }) =>
      presentAcademy(context, await changeAcademy(context, await requireRole(context, params.id, 'owner'), body)),
  ),
  route(
    {
      method: 'DELETE',
      url,
      summary: 'Delete your academy, with its photos, roster, classes, attendance and fees',
      params: IdParams,
    },
    async (context, { params }) => deleteAcademy(context, await requireRole(context, params.id, 'owner')),
  ),
];
