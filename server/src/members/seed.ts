import { shiftDays } from '@jiu-jitsu/domain/calendar';
import { ROSTER_BELTS } from '@jiu-jitsu/domain/members';

import type { Team } from '../academies/seed';
import { isMinor } from '../athletes/lookup';
import type { AthleteRow } from '../athletes/tables';
import { bulkInsert } from '../db/bulkInsert';
import type { World } from '../seed/world';
import { blankRecord, recordFromAccount, todayAt } from './records';
import type { MemberRow } from './tables';

function* membersOf(world: World, { academy, instructors, followers }: Team): Generator<MemberRow> {
  for (const athlete of followers) {
    const isCoach = instructors.includes(athlete) && athlete.id !== academy.ownerId && !isMinor(athlete, world.now);
    yield {
      ...recordFromAccount(academy.id, athlete, world.random.id()),
      status: 'active',
      isAccepted: true,
      role: isCoach ? 'coach' : 'student',
      joinedOn: todayAt({ ...world, now: athlete.createdAt }, academy),
    };
  }
}

const CHILDREN = 40;
const CHILD_NAMES = ['Alice', 'Bento', 'Cecília', 'Davi', 'Elisa', 'Gael', 'Lara', 'Miguel', 'Nina', 'Téo'];
const FAMILY_NAMES = ['Amaral', 'Barros', 'Campos', 'Dantas'];
const CHILD_BELTS = ROSTER_BELTS.slice(0, 8);

/** Children with no account, a record that has left, and one whose athlete has just asked to join. */
function recordsWithoutAccounts(world: World, { academy }: Team, applicant: AthleteRow | undefined): MemberRow[] {
  const { random } = world;
  const daysAgo = (least: number, most: number) => shiftDays(todayAt(world, academy), -random.between(least, most));
  const record = (name: string) => ({ ...blankRecord(academy.id, name, random.id()), joinedOn: daysAgo(200, 900) });
  const children = Array.from({ length: CHILDREN }, (_, at) => {
    const family = FAMILY_NAMES[Math.floor(at / CHILD_NAMES.length)];
    return {
      ...record(`${CHILD_NAMES[at % CHILD_NAMES.length]} ${family}`),
      belt: random.pick(CHILD_BELTS),
      stripes: random.between(0, 4),
      birthDate: daysAgo(6 * 365, 12 * 365),
      guardian: `Marta ${family}`,
      phone: '+1 202 555 0101',
      email: `${family?.toLowerCase()}@example.com`,
      note: at === 0 ? 'A made-up note, which only staff see.' : '',
    };
  });
  const left = { ...record('Osvaldo Pires'), belt: 'blue', status: 'left', leftOn: daysAgo(30, 90) } as const;
  return [...children, left, ...(applicant ? [{ ...record(applicant.displayName), belt: applicant.belt }] : [])];
}

export async function seedMembers(world: World, teams: Team[]): Promise<void> {
  const { db, now } = world;
  await bulkInsert(
    db,
    'members',
    teams.flatMap((team) => [...membersOf(world, team)]),
  );

  // The rest is made up only at the first athlete's own academy.
  const [first] = teams;
  if (!first) return;
  const applicant = world.athletes[first.followers.length];
  const records = recordsWithoutAccounts(world, first, applicant);
  await bulkInsert(db, 'members', records);
  await bulkInsert(
    db,
    'memberPromotions',
    records.flatMap(({ id, belt, stripes }) => {
      const date = shiftDays(todayAt(world, first.academy), -world.random.between(30, 180));
      return belt ? { memberId: id, date, belt, stripes, promotedBy: first.academy.ownerId } : [];
    }),
  );
  if (applicant) {
    await db
      .insertInto('joinRequests')
      .values({ academyId: first.academy.id, athleteId: applicant.id, createdAt: now })
      .execute();
  }
}
