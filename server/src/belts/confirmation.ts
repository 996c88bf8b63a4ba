import { higherBelt, type Belt } from '@jiu-jitsu/domain/belts';
import { mayVouchFor } from '@jiu-jitsu/domain/coaching';
import type { RosterBelt } from '@jiu-jitsu/domain/members';

import { lockAthletes, lockViewer } from '../athletes/lookup';
import { writeAthlete } from '../athletes/save';
import type { AthleteRow } from '../athletes/tables';
import { ApiError } from '../http/errors';
import type { RequestContext } from '../http/route';
import { requireMember } from '../members/lookup';
import { todayAt } from '../members/records';
import { requireRole } from '../members/roles';
import type { MemberRow } from '../members/tables';
import { pushService } from '../notifications/pushService';
import type { Context } from '../services';
import type { Vouching } from './tables';

/** The account of a member who has accepted. An offer of membership gives the academy no say in a belt. */
export const accountIdOf = ({ athleteId, isAccepted }: MemberRow) => (isAccepted ? athleteId : null);

/** Throws unless the viewer may confirm or award `belt` to the member. */
export function refuseUnlessMayVouch({ viewer }: RequestContext, member: MemberRow, belt: RosterBelt): void {
  if (member.athleteId === viewer.id) {
    throw new ApiError(403, 'own_belt', 'Nobody confirms or promotes their own belt.');
  }
  if (!mayVouchFor(viewer.belt, belt)) {
    throw new ApiError(403, 'belt_not_higher', `Only a higher belt, or a black one, can vouch for ${member.name}.`, {
      values: { name: member.name },
    });
  }
}

/** Writes `athlete`, whom the caller has locked as `before`, with their belt confirmed. */
export async function writeConfirmed(context: Context, athlete: AthleteRow, before: AthleteRow, vouching: Vouching) {
  await context.db
    .insertInto('beltConfirmations')
    .values({ athleteId: athlete.id, ...vouching })
    .onConflict((conflict) => conflict.column('athleteId').doUpdateSet(vouching))
    .execute();
  const provenBelt = higherBelt(athlete.belt, athlete.provenBelt);
  await writeAthlete(context, { ...athlete, beltConfirmed: true, provenBelt }, before);
}

export async function confirmBelt(context: RequestContext, academyId: string, memberId: string, seenBelt?: Belt) {
  const { db, viewer } = context;
  const academy = await requireRole(context, academyId, 'coach');
  const member = await requireMember(db, academy.id, memberId);
  const accountId = accountIdOf(member);
  const [athlete] = accountId ? await lockAthletes(db, [accountId]) : [];
  if (!athlete)
    throw new ApiError(
      422,
      'member_has_no_account',
      'Only a member who has joined with their account has a belt to confirm.',
    );
  if (seenBelt && seenBelt !== athlete.belt) {
    throw new ApiError(409, 'belt_changed', 'The athlete has changed their belt since you saw it.');
  }
  refuseUnlessMayVouch(context, member, athlete.belt);

  await writeConfirmed(context, athlete, athlete, { coachId: viewer.id, academyId, date: todayAt(context, academy) });
  await pushService(context).notify(athlete.id, {
    kind: 'belt_confirmed',
    subjectId: athlete.id,
    actorId: viewer.id,
    details: { academy: academy.name },
  });
}

/** The belt is self-declared again, and names no coach. It still counts as proven, so this is no way round a hold. */
export async function removeConfirmation(context: RequestContext): Promise<void> {
  const { db } = context;
  const athlete = await lockViewer(context);
  await db.deleteFrom('beltConfirmations').where('athleteId', '=', athlete.id).execute();
  await db
    .updateTable('promotions')
    .set({ coachId: null, academyId: null })
    .where((step) => step.and({ athleteId: athlete.id, belt: athlete.belt }))
    .execute();
  await writeAthlete(context, { ...athlete, beltConfirmed: false }, athlete);
}
