import { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { Id, IdParams } from '@jiu-jitsu/domain/schemas/common';
import Type from 'typebox';

import { keepFormerOwnerListed } from '../academies/instructors';
import { presentAcademy } from '../academies/present';
import { requireRoomToOwn, writeAcademy } from '../academies/save';
import type { AcademyRow } from '../academies/tables';
import { tell } from '../academies/tell';
import { requireVisibleAthlete } from '../athletes/lookup';
import { notFound } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import { requireMember } from './lookup';
import { lockAcademy, requireRole } from './roles';
import { requireAdultMember } from './save';

/** The former owner stays a member, with no further rights unless the new one names them a coach. */
async function takeOver(context: RequestContext, before: AcademyRow): Promise<AcademyRow> {
  const { db, viewer } = context;
  await requireVisibleAthlete(context, before.ownerId);
  await requireRoomToOwn(context);
  // A photo goes with its owner's account.
  const photoIds = db.selectFrom('academyPhotos').select('photoId').where('academyId', '=', before.id);
  await db.updateTable('photos').set({ ownerId: viewer.id }).where('id', 'in', photoIds).execute();
  await db
    .updateTable('members')
    .set({ role: 'student' })
    .where((row) => row.and({ academyId: before.id, athleteId: viewer.id }))
    .execute();
  await keepFormerOwnerListed(context, before);
  await tell(context, before, [before.ownerId], 'handover_accepted', viewer.id);
  return writeAcademy(context, before, { ownerId: viewer.id, nextOwnerId: null });
}

const handover = { url: '/academies/:id/handover', params: IdParams };

export const handoverRoutes = [
  route(
    {
      method: 'PUT',
      ...handover,
      summary: 'Offer your academy to an adult member. It stays yours until they accept',
      body: Type.Object({ memberId: Id }),
    },
    async (context, { params, body }) => {
      const academy = await requireRole(context, params.id, 'owner');
      const { id } = await requireAdultMember(context, await requireMember(context.db, academy.id, body.memberId));
      if (id === academy.ownerId || id === academy.nextOwnerId) return;
      await writeAcademy(context, academy, { nextOwnerId: id });
      await tell(context, academy, [id], 'handover_offered', academy.ownerId);
    },
  ),
  route(
    { method: 'DELETE', ...handover, summary: 'Withdraw the offer of your academy, or decline one' },
    async (context, { params }) => {
      const { db, viewer } = context;
      const academy = await lockAcademy(db, params.id);
      if (viewer.id === academy.nextOwnerId) {
        await tell(context, academy, [academy.ownerId], 'handover_declined', viewer.id);
      } else await requireRole(context, academy.id, 'owner');
      await writeAcademy(context, academy, { nextOwnerId: null });
    },
  ),
  route(
    {
      method: 'POST',
      ...handover,
      url: `${handover.url}/accept`,
      summary: 'Become the owner of an academy that you were offered',
      reply: Academy,
    },
    async (context, { params }) => {
      const academy = await lockAcademy(context.db, params.id);
      if (academy.nextOwnerId !== context.viewer.id) throw notFound();
      return presentAcademy(context, await takeOver(context, academy));
    },
  ),
];
