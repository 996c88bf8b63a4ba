import { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { Id, IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import { JoinCode, JoinRequest, OwnRecord } from '@jiu-jitsu/domain/schemas/members';
import QRCode from 'qrcode';
import Type from 'typebox';

import { presentAcademy } from '../academies/present';
import { route } from '../http/route';
import { dropRequest, join, leave, listRequests } from './joining';
import { requireMember } from './lookup';
import { lockAcademy, requireRole } from './roles';

function joinCode(url: string): JoinCode {
  const { size, data } = QRCode.create(url).modules;
  const squares = [...data].map((isDark, at) => (isDark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : ''));
  return { url, size, path: squares.join('') };
}

const joining = { url: '/academies/:id/join', params: IdParams };

export const joinRoutes = [
  route(
    { method: 'POST', ...joining, summary: 'Ask to join an academy, or accept its offer', reply: Academy },
    async (context, { params }) => {
      const academy = await lockAcademy(context.db, params.id);
      await join(context, academy);
      return presentAcademy(context, academy);
    },
  ),
  route(
    { method: 'DELETE', ...joining, summary: 'Leave an academy, decline its offer or withdraw your request' },
    async (context, { params }) => leave(context, await lockAcademy(context.db, params.id)),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/my-record',
      summary: 'What an academy where you are a member has recorded about you',
      params: IdParams,
      reply: OwnRecord,
    },
    async (context, { params }) =>
      requireMember(context.db, (await requireRole(context, params.id, 'member')).id, context.viewer.id),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/join-requests',
      summary: 'Who has asked to join, each with the records that may be theirs. Staff only',
      params: IdParams,
      reply: Page(JoinRequest),
    },
    async (context, { params }) => ({
      items: await listRequests(context, await requireRole(context, params.id, 'coach')),
      nextCursor: null,
    }),
  ),
  route(
    {
      method: 'DELETE',
      url: '/academies/:id/join-requests/:athleteId',
      summary: 'Decline a request to join. Staff only',
      params: Type.Object({ id: Id, athleteId: Id }),
    },
    async (context, { params }) =>
      dropRequest(context, (await requireRole(context, params.id, 'coach')).id, params.athleteId),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/join-code',
      summary: 'The QR code that leads a newcomer to the request to join. Staff only',
      params: IdParams,
      query: Type.Object({
        origin: Type.String({ pattern: '^https?://[!-~]+$', maxLength: 300, description: 'Where the web app is.' }),
      }),
      reply: JoinCode,
    },
    async (context, { params, query }) => {
      const { id } = await requireRole(context, params.id, 'coach');
      return joinCode(`${query.origin}/academies/${id}/join`);
    },
  ),
];
