import {
  isBeltReason,
  needsSharedAcademy,
  type sendingReasons,
  type Reason,
  type Sender,
} from '@jiu-jitsu/domain/challengeRule';

import { isMinor, lockAthletes } from '../athletes/lookup';
import type { AthleteRow } from '../athletes/tables';
import { ApiError, notFound } from '../http/errors';
import { academiesOf } from '../members/fellows';
import type { Context } from '../services';
import type { MeetupRow } from './tables';

const MESSAGES = {
  belt_recently_lowered: 'A belt was lowered in the last 90 days, and the earlier belt rules this challenge out.',
  not_taking_challenges: 'The opponent is not taking challenges.',
  belt_not_confirmed: 'The opponent takes challenges only from belts that a coach has confirmed.',
  self: 'You cannot invite or challenge yourself.',
  price_under_18: 'Athletes under 18 cannot set a price.',
  prize_under_18: 'Athletes under 18 cannot offer a prize.',
  price_needs_instructor: 'Only instructors and black belts can set a price.',
  academy_required: 'An adult and an athlete under 18 can meet only at an academy where both are members.',
  start_in_past: 'The start must be in the future.',
};

const messageOf = (reason: Reason) =>
  isBeltReason(reason)
    ? `A ${reason.challengerBelt} belt can challenge these belts: ${reason.allowedBelts.join(', ')}. The opponent is a ${reason.opponentBelt} belt.`
    : MESSAGES[reason.code];

export function refuseReasons(reasons: Reason[]): void {
  if (reasons.length > 0) throw new ApiError(422, 'not_eligible', reasons.map(messageOf).join(' '), { reasons });
}

export interface Parties {
  sender: AthleteRow;
  recipient: AthleteRow;
}

/** Holds both until the commit, so that no belt change, block or deletion can slip in after the checks. */
export async function lockParties({ db }: Context, fromId: string, toId: string): Promise<Parties> {
  const athletes = await lockAthletes(db, [fromId, toId]);
  const [sender, recipient] = [fromId, toId].map((id) => athletes.find((athlete) => athlete.id === id));
  if (!sender || !recipient) throw notFound();
  return { sender, recipient };
}

async function areBothMembers({ db }: Context, academyId: string | null, parties: Parties): Promise<boolean> {
  if (academyId === null) return false;
  const shared = await db
    .selectFrom('academies')
    .select('id')
    .where('id', '=', academyId)
    .where('id', 'in', academiesOf(parties.sender.id))
    .where('id', 'in', academiesOf(parties.recipient.id))
    .executeTakeFirst();
  return shared !== undefined;
}

/** Gathers what the domain's rule needs, and throws a 422 with the reasons that `rule` finds. */
export async function enforce(
  context: Context,
  rule: typeof sendingReasons,
  parties: Parties,
  meetup: Pick<MeetupRow, 'kind' | 'price' | 'prize' | 'startAt' | 'academyId'>,
): Promise<void> {
  const withAge = (athlete: AthleteRow): Sender => ({ ...athlete, isMinor: isMinor(athlete, context.now) });
  const [sender, recipient] = [withAge(parties.sender), withAge(parties.recipient)];
  const isAtSharedAcademy =
    needsSharedAcademy(sender, recipient) && (await areBothMembers(context, meetup.academyId, parties));
  refuseReasons(rule(meetup.kind, sender, recipient, { ...meetup, isAtSharedAcademy }, context.now));
}
