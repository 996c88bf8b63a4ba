import { IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import {
  LogQuery,
  SessionChanges,
  SessionInput,
  SuggestedSession,
  TrainingSession,
} from '@jiu-jitsu/domain/schemas/training';
import { checkPastDate, notesMatcher } from '@jiu-jitsu/domain/training';
import { sql } from 'kysely';

import { lockLifetime, lockViewer } from '../athletes/lookup';
import { newId } from '../db/ids';
import { ApiError, notFound, refuseProblems } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import { requireMeetup } from '../meetups/lookup';
import { dateIn } from '../timeZones';
import { byDate } from './byDate';
import { completedMeetups } from './completedMeetups';
import type { SessionRow } from './tables';
import { recountStreaks } from './totals';

const present = (session: SessionRow): TrainingSession => ({ ...session, userId: session.athleteId });

const ownSessions = ({ db, viewer }: RequestContext) =>
  db.selectFrom('trainingSessions').selectAll().where('athleteId', '=', viewer.id);

async function requireOwnSession(context: RequestContext, id: string): Promise<SessionRow> {
  const session = await ownSessions(context).where('id', '=', id).executeTakeFirst();
  if (!session) throw notFound();
  return session;
}

const NOTES_AT_ONCE = 500;

async function listSessions(
  context: RequestContext,
  { q = '', date, cursor }: LogQuery,
): Promise<Page<TrainingSession>> {
  const log = ownSessions(context).$if(date !== undefined, (all) => all.where('date', '=', date ?? ''));
  if (q.trim() === '') return byDate.page(await log.$call(byDate.from('trainingSessions', cursor)).execute(), present);

  // Notes are matched here, by the same rule as in the app, since SQL cannot fold accents alike on both databases.
  const matches = notesMatcher(q);
  const noted = log.where('notes', '<>', '').$call(byDate.from('trainingSessions', cursor)).limit(NOTES_AT_ONCE);
  const found = [];
  for (let batch = await noted.execute(); ;) {
    found.push(...batch.filter(({ notes }) => matches(notes)));
    const last = batch[NOTES_AT_ONCE - 1];
    if (!last || found.length >= byDate.limit) return byDate.page(found, present);
    batch = await noted.where(sql<boolean>`(date, sequence) < (${last.date}, ${last.sequence})`).execute();
  }
}

async function refuseUnlessLoggable(context: RequestContext, inviteId: string): Promise<void> {
  const { kind, status } = await requireMeetup(context, inviteId);
  if (kind !== 'invite' || status !== 'completed') throw notFound();
  if (await ownSessions(context).where('inviteId', '=', inviteId).executeTakeFirst()) {
    throw new ApiError(409, 'already_logged', 'This invite is already in your training log.');
  }
}

const all = { url: '/training-sessions' };
const one = { url: '/training-sessions/:id', params: IdParams };

export const sessionRoutes = [
  route(
    {
      ...all,
      method: 'GET',
      summary: 'Your training log, or its sessions of one date or with words in their notes',
      query: LogQuery,
      reply: Page(TrainingSession),
    },
    (context, { query }) => listSessions(context, query),
  ),
  route(
    { ...all, method: 'POST', summary: 'Log a session', body: SessionInput, reply: TrainingSession, status: 201 },
    async (context, { body: { id = newId(), notes = '', attire = null, inviteId = null, ...fields } }) => {
      const { db, viewer } = context;
      refuseProblems({ date: checkPastDate(fields.date, await lockLifetime(context)) });
      if (inviteId) await refuseUnlessLoggable(context, inviteId);

      const session = { ...fields, id, athleteId: viewer.id, notes, attire, inviteId, classId: null, classDate: null };
      await db.insertInto('trainingSessions').values(session).execute();
      await recountStreaks(db, viewer.id);
      return present(session);
    },
  ),
  route({ ...one, method: 'GET', summary: 'A session of yours', reply: TrainingSession }, async (context, { params }) =>
    present(await requireOwnSession(context, params.id)),
  ),
  route(
    { ...one, method: 'PATCH', summary: 'Change a session', body: SessionChanges, reply: TrainingSession },
    async (context, { params, body }) => {
      const lifetime = await lockLifetime(context);
      const before = await requireOwnSession(context, params.id);
      const session = { ...before, ...body };
      // A class in another time zone can be dated tomorrow, and must stay editable.
      if (session.date !== before.date) refuseProblems({ date: checkPastDate(session.date, lifetime) });

      await context.db.updateTable('trainingSessions').set(session).where('id', '=', session.id).execute();
      await recountStreaks(context.db, session.athleteId);
      return present(session);
    },
  ),
  route({ ...one, method: 'DELETE', summary: 'Delete a session' }, async (context, { params }) => {
    await lockViewer(context);
    const { id, athleteId } = await requireOwnSession(context, params.id);
    await context.db.deleteFrom('trainingSessions').where('id', '=', id).execute();
    await recountStreaks(context.db, athleteId);
  }),
  route(
    {
      method: 'GET',
      url: '/suggested-sessions',
      summary: 'Log entries for your completed invites',
      reply: Page(SuggestedSession),
    },
    async (context) => {
      const logged = ownSessions(context).clearSelect().select('inviteId').where('inviteId', 'is not', null);
      const invites = await completedMeetups(context)
        .select(['meetups.id as inviteId', 'startAt', 'durationMin'])
        .where('kind', '=', 'invite')
        .where('meetups.id', 'not in', logged)
        .execute();
      const items = invites.map((invite) => ({ ...invite, date: dateIn(context.viewer.timeZone, invite.startAt) }));
      return { items, nextCursor: null };
    },
  ),
];
