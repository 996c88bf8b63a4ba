import { fileForm } from '../support/rosters';
import { forAnyone, forOwner } from './example';
import { CITY, GYM, made, ROSTER_TEXT } from './scene';

const RECORD = { name: 'Bia Souza', birthDate: '2016-09-03', belt: 'grey', guardian: ROSTER_TEXT, note: ROSTER_TEXT };

/** The owner's academy, where the partner is a member. */
async function openAcademy(scene, owner = scene.owner) {
  const details = { name: 'Tatame Verde', location: GYM, region: CITY, instructorIds: [scene.partner.id] };
  const { id } = await made(owner.post('/academies', details));
  await made(scene.partner.post(`/academies/${id}/join`));
  await made(owner.post(`/academies/${id}/members`, { athleteId: scene.partner.id }));
  return id;
}

const atAcademy =
  (more = () => ({})) =>
  async (scene) => {
    const id = await scene.once('roster', () => openAcademy(scene));
    const { params, ...rest } = await more(scene, `/academies/${id}`);
    return { params: { id, ...params }, ...rest };
  };

const newRecord = (scene, path) => scene.create(`${path}/members`, RECORD);
const atRecord = (body) =>
  atAcademy(async (scene, path) => ({
    params: { memberId: await scene.once('record', () => newRecord(scene, path)) },
    body: await body?.(scene, path),
  }));

async function applicant(scene, path) {
  const athlete = await scene.newcomer();
  await made(athlete.post(`${path}/join`));
  return athlete;
}

export const MEMBER_EXAMPLES = {
  'GET /me/memberships': forAnyone(atAcademy()),
  'GET /academies/{id}/members': forOwner(atRecord()),
  'POST /academies/{id}/members': forOwner(atAcademy(() => ({ body: RECORD }))),
  'GET /academies/{id}/members/{memberId}': forOwner(atRecord()),
  'PATCH /academies/{id}/members/{memberId}': forOwner(atRecord(() => ({ phone: '+55 11 5555-0100' }))),
  'POST /academies/{id}/members/{memberId}/merge': forOwner(
    atRecord(async (scene, path) => ({ otherId: await newRecord(scene, path) })),
  ),
  'POST /academies/{id}/members/import': forOwner(atAcademy(() => ({ body: fileForm('Name,Belt\nRui Lemos,Blue') }))),
  'GET /academies/{id}/members.csv': forOwner(atRecord()),

  'POST /academies/{id}/join': forAnyone(atAcademy(async (scene) => ({ by: await scene.newcomer() }))),
  'DELETE /academies/{id}/join': forAnyone(atAcademy(async (scene, path) => ({ by: await applicant(scene, path) }))),
  'GET /academies/{id}/my-record': forOwner(
    atAcademy(async ({ owner, partner }, path) => {
      // The benchmark repeats every example, so the partner may have stepped down since they were last asked.
      await made(owner.patch(path, { instructorIds: [partner.id] }));
      return { by: partner };
    }),
  ),
  'GET /academies/{id}/join-requests': forOwner(
    atAcademy(async (scene, path) => (await scene.once('applicant', () => applicant(scene, path))) && {}),
  ),
  'DELETE /academies/{id}/join-requests/{athleteId}': forOwner(
    atAcademy(async (scene, path) => ({ params: { athleteId: (await applicant(scene, path)).id } })),
  ),
  'GET /academies/{id}/join-code': forOwner(atAcademy(() => ({ query: { origin: 'https://bjj.example.com' } }))),

  'PUT /academies/{id}/teaching': forOwner(async (scene) => {
    const [owner, instructor] = [await scene.newcomer(), await scene.newcomer()];
    return { params: { id: await openAcademy({ partner: instructor }, owner) }, by: instructor };
  }),
  'DELETE /academies/{id}/teaching': forAnyone(atAcademy(({ partner }) => ({ by: partner }))),
  'PUT /academies/{id}/handover': forOwner(atAcademy(({ partner }) => ({ body: { memberId: partner.id } }))),
  'DELETE /academies/{id}/handover': forOwner(atAcademy()),
  'POST /academies/{id}/handover/accept': forOwner(async (scene) => {
    const [owner, heir] = [await scene.newcomer(), await scene.newcomer()];
    const id = await openAcademy({ partner: heir }, owner);
    await made(owner.put(`/academies/${id}/handover`, { memberId: heir.id }));
    return { params: { id }, by: heir };
  }),
};
