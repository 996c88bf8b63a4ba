import { shiftDays, isoWeekday } from '@jiu-jitsu/domain/calendar';
import { shiftMonths } from '@jiu-jitsu/domain/fees';

import { newId } from '../../src/db/ids';
import { dateIn } from '../../src/timeZones';
import { aboutSomeone } from './accounts';
import { forAnyone, forOwner, forUnblocked } from './example';
import { CITY, GYM, made } from './scene';

const ACADEMY = { name: 'Tatame Azul', description: 'Open mat on Sundays.', location: GYM, region: CITY };
const FEE = { amount: 149.9, currency: 'BRL', dueDay: 10 };

const timeZone = 'America/Sao_Paulo';
const today = (scene) => dateIn(timeZone, scene.now());

/** A class that starts now, so its check-in is open. */
const classNow = (scene) => ({
  title: `Fundamentals ${newId()}`,
  weekday: isoWeekday(today(scene)),
  startTime: scene.now().toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' }),
  durationMin: 60,
  instructorId: scene.owner.id,
});

/** The owner's academy, where the partner teaches, follows and pays. */
const academy = (scene) =>
  scene.once('academy', async () => {
    const id = await scene.create('/academies', { ...ACADEMY, instructorIds: [scene.partner.id] });
    await made(scene.partner.put(`/academies/${id}/follow`));
    await made(scene.owner.post(`/academies/${id}/fees`, { ...FEE, memberIds: [scene.partner.id] }));
    return id;
  });

const newClass = async (scene) => scene.create(`/academies/${await academy(scene)}/classes`, classNow(scene));

async function confirmedClass(scene) {
  const id = await newClass(scene);
  await made(scene.partner.post(`/classes/${id}/confirm`, { date: today(scene) }));
  return id;
}

const atAcademy =
  (more = () => ({})) =>
  async (scene) => {
    await scene.once('class', () => confirmedClass(scene));
    const { params, ...rest } = await more(scene);
    return { params: { id: await academy(scene), ...params }, ...rest };
  };

const atNewClass = (more) => async (scene) => {
  const { params, ...rest } = more(scene);
  return { params: { id: await confirmedClass(scene), ...params }, ...rest };
};

const asStudent = (scene) => ({ by: scene.partner, body: { date: today(scene) } });
const payment = (scene) => ({ params: { memberId: scene.partner.id, period: today(scene).slice(0, 7) } });
const waiver = (scene) => ({
  params: { memberId: scene.partner.id, period: shiftMonths(today(scene).slice(0, 7), 1) },
});
const holiday = (scene) => ({
  firstDate: shiftDays(today(scene), 30),
  lastDate: shiftDays(today(scene), 32),
  note: 'Holiday',
});

export const ACADEMY_EXAMPLES = {
  'POST /academies': forAnyone(async (scene) => ({ by: await scene.newcomer(), body: ACADEMY })),
  'GET /me/academies': forAnyone(atAcademy()),
  'GET /academies/{id}': forAnyone(atAcademy()),
  'PATCH /academies/{id}': forOwner(atAcademy(() => ({ body: { description: 'No-gi on Fridays.' } }))),
  'DELETE /academies/{id}': forOwner(async (scene) => ({ params: { id: await scene.create('/academies', ACADEMY) } })),
  'PUT /academies/{id}/follow': forAnyone(atAcademy()),
  'DELETE /academies/{id}/follow': forAnyone(atAcademy()),
  'GET /users/{id}/academies': forUnblocked(aboutSomeone),
  'GET /academies/{id}/followers': forOwner(atAcademy()),

  'GET /academies/{id}/classes': forAnyone(atAcademy()),
  'GET /academies/{id}/schedule': forAnyone(atAcademy()),
  'POST /academies/{id}/classes': forOwner(atAcademy((scene) => ({ body: classNow(scene) }))),
  'PUT /classes/{id}': forOwner(atNewClass((scene) => ({ body: classNow(scene) }))),
  'PATCH /classes/{id}': forOwner(atNewClass(() => ({ body: { durationMin: 90 } }))),
  'GET /academies/{id}/timetable': forAnyone(atAcademy()),
  'GET /lessons': forAnyone(atAcademy((scene) => ({ query: { region: CITY, date: today(scene) } }))),
  'POST /classes/{id}/cancel': forOwner(atNewClass((scene) => ({ body: { date: today(scene), note: 'Holiday' } }))),
  'POST /classes/{id}/restore': forOwner(atNewClass((scene) => ({ body: { date: today(scene) } }))),
  'PUT /classes/{id}/instructor': forOwner(
    atNewClass((scene) => ({ body: { date: today(scene), instructorId: null } })),
  ),
  'POST /academies/{id}/closures': forOwner(async (scene) => ({
    params: { id: await academy(scene) },
    body: holiday(scene),
  })),
  'DELETE /academies/{id}/closures/{closureId}': forOwner(async (scene) => {
    const id = await academy(scene);
    return { params: { id, closureId: await scene.create(`/academies/${id}/closures`, holiday(scene)) } };
  }),
  'DELETE /classes/{id}': forOwner(atNewClass(() => ({}))),

  'POST /classes/{id}/confirm': forAnyone(async (scene) => ({
    params: { id: await newClass(scene) },
    ...asStudent(scene),
  })),
  'POST /classes/{id}/withdraw': forAnyone(atNewClass(asStudent)),
  'POST /classes/{id}/check-in': forAnyone(
    atNewClass((scene) => ({ by: scene.partner, body: { date: today(scene), location: GYM } })),
  ),
  'PUT /classes/{id}/attendance/{userId}': forOwner(
    atNewClass((scene) => ({ params: { userId: scene.partner.id }, body: { date: today(scene), isPresent: true } })),
  ),
  'GET /classes/{id}/attendance': forOwner(async (scene) => ({
    params: { id: await scene.once('class', () => confirmedClass(scene)) },
    query: { date: today(scene) },
  })),

  'GET /academies/{id}/attendance': forOwner(atAcademy()),
  'GET /academies/{id}/attendance.csv': forOwner(atAcademy()),
  'GET /academies/{id}/regulars': forOwner(atAcademy()),
  'GET /academies/{id}/members/{memberId}/attendance': forOwner(
    atAcademy(({ partner }) => ({ params: { memberId: partner.id } })),
  ),

  'GET /academies/{id}/fees': forOwner(atAcademy()),
  'GET /academies/{id}/fees.csv': forOwner(atAcademy()),
  'GET /academies/{id}/fee-accounts': forOwner(atAcademy()),
  'PATCH /academies/{id}/fees/{memberId}': forOwner(
    atAcademy(({ partner }) => ({ params: { memberId: partner.id }, body: { dueDay: 12 } })),
  ),
  'PUT /academies/{id}/fees/{memberId}/waivers/{period}': forOwner(atAcademy(waiver)),
  'DELETE /academies/{id}/fees/{memberId}/waivers/{period}': forOwner(atAcademy(waiver)),
  'GET /academies/{id}/my-fees': forAnyone(atAcademy(({ partner }) => ({ by: partner }))),
  'POST /academies/{id}/fees': forOwner(atAcademy(({ partner }) => ({ body: { ...FEE, memberIds: [partner.id] } }))),
  'POST /academies/{id}/fees/{memberId}/end': forOwner(
    atAcademy(async (scene) => {
      const [id, member] = [await academy(scene), await scene.newcomer()];
      await made(member.put(`/academies/${id}/follow`));
      await made(scene.owner.post(`/academies/${id}/fees`, { ...FEE, memberIds: [member.id] }));
      return { params: { memberId: member.id }, body: {} };
    }),
  ),
  'PUT /academies/{id}/fees/{memberId}/payments/{period}': forOwner(atAcademy(payment)),
  'DELETE /academies/{id}/fees/{memberId}/payments/{period}': forOwner(atAcademy(payment)),
};
