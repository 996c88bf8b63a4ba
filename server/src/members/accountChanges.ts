import { deleteAcademy } from '../academies/save';
import type { AthleteRow } from '../athletes/tables';
import type { Context } from '../services';
import { endMembership, withoutAccountBelt } from './membership';
import { updateRecord } from './records';
import { lockAcademy } from './roles';

const DELETED_NAME = 'Deleted athlete';

/** A member's belt follows their account's until staff set it. Academies that they only visited learn nothing new. */
export async function followBelt({ db }: Context, athlete: AthleteRow, before: AthleteRow | null): Promise<void> {
  const { id, belt, stripes } = athlete;
  if (!before || (before.belt === belt && before.stripes === stripes)) return;
  await db
    .updateTable('members')
    .set({ belt, stripes })
    .where((row) => row.and({ athleteId: id, isAccepted: true, isBeltFromAccount: true }))
    .execute();
}

/** Deletes the academies that the athlete still owns, and takes what came from the account out of other rosters. */
export async function forgetAccount(context: Context, { id }: AthleteRow): Promise<void> {
  const { db } = context;
  for (const academy of await db.selectFrom('academies').selectAll().where('ownerId', '=', id).execute()) {
    await deleteAcademy(context, academy);
  }
  await db
    .deleteFrom('members')
    .where((row) => row.and({ athleteId: id, status: 'visitor' }))
    .execute();

  for (const linked of await db.selectFrom('members').selectAll().where('athleteId', '=', id).execute()) {
    const academy = await lockAcademy(db, linked.academyId);
    const member = await updateRecord(db, linked.id, {
      athleteId: null,
      isAccepted: false,
      role: 'student',
      ...(linked.nameSource === 'account' && { name: DELETED_NAME, nameSource: 'deleted' }),
      ...withoutAccountBelt(linked),
    });
    // Someone whom staff recorded under their own name may well train on without the app.
    if (member.nameSource === 'deleted' && member.status === 'active') await endMembership(context, academy, member);
  }
}
