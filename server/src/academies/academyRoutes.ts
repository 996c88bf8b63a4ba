import { Academy, AcademyChanges, AcademySummary, NewAcademy } from '@jiu-jitsu/domain/schemas/academies';
import { IdParams, Page } from '@jiu-jitsu/domain/schemas/common';

import { newId } from '../db/ids';
import { route } from '../http/route';
import { requireRole } from '../members/roles';
import { requireAcademy } from './lookup';
import { presentAcademy, selectSummaries, summarizeAcademy } from './present';
import { changeAcademy, createAcademy, deleteAcademy } from './save';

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
      summary: 'Delete your academy, with its photos, classes, attendance and fees',
      params: IdParams,
    },
    async (context, { params }) => deleteAcademy(context, await requireRole(context, params.id, 'owner')),
  ),
];
