import { LIMITS } from '@jiu-jitsu/domain/limits';
import { Cursor, Id, IdParams, OneOf, Page } from '@jiu-jitsu/domain/schemas/common';
import { Member, MemberChanges, MemberPage, NewMember, RosterBelt } from '@jiu-jitsu/domain/schemas/members';
import Type from 'typebox';

import { route } from '../http/route';
import { listMembers } from './list';
import { requireMember } from './lookup';
import { mergeRecords } from './merge';
import { memberPage } from './present';
import { requireRole } from './roles';
import { addMember, changeMember } from './save';

const roster = { url: '/academies/:id/members', params: IdParams };
const record = { url: `${roster.url}/:memberId`, params: Type.Object({ id: Id, memberId: Id }), reply: MemberPage };

export const memberRoutes = [
  route(
    {
      method: 'GET',
      ...roster,
      summary: 'The roster, or the best matches for a name. Staff only',
      query: Type.Object({
        q: Type.Optional(Type.String({ maxLength: LIMITS.searchText.max })),
        status: Type.Optional(OneOf(['active', 'left'])),
        belt: Type.Optional(RosterBelt),
        cursor: Cursor,
      }),
      reply: Page(Member),
    },
    async (context, { params, query }) => listMembers(context, await requireRole(context, params.id, 'coach'), query),
  ),
  route(
    {
      method: 'POST',
      ...roster,
      summary: 'Add a record, or admit an athlete as a new one. Staff only',
      body: NewMember,
      status: 201,
      reply: MemberPage,
    },
    async (context, { params, body }) => {
      const academy = await requireRole(context, params.id, 'coach');
      return memberPage(context, academy, (await addMember(context, academy, body)).id);
    },
  ),
  route({ method: 'GET', ...record, summary: 'A member’s record. Staff only' }, async (context, { params }) => {
    const academy = await requireRole(context, params.id, 'coach');
    return memberPage(context, academy, (await requireMember(context.db, academy.id, params.memberId)).id);
  }),
  route(
    {
      method: 'PATCH',
      ...record,
      summary: 'Change a record, link it to an athlete or mark it as left. Staff only; roles are the owner’s',
      body: MemberChanges,
    },
    async (context, { params, body }) => {
      const academy = await requireRole(context, params.id, 'coach');
      const member = await requireMember(context.db, academy.id, params.memberId);
      return memberPage(context, academy, (await changeMember(context, academy, member, body)).id);
    },
  ),
  route(
    {
      method: 'POST',
      ...record,
      url: `${record.url}/merge`,
      summary: 'Merge another record of the same person into this one. Owner only',
      body: Type.Object({ otherId: Id }),
    },
    async (context, { params, body }) => {
      const academy = await requireRole(context, params.id, 'owner');
      const kept = await requireMember(context.db, academy.id, params.memberId);
      await mergeRecords(context, academy, kept, await requireMember(context.db, academy.id, body.otherId));
      return memberPage(context, academy, kept.id);
    },
  ),
];
