import type { Team } from '../academies/seed';
import { isMinor } from '../athletes/lookup';
import { bulkInsert } from '../db/bulkInsert';
import type { World } from '../seed/world';
import { recordFromAccount, todayAt } from './records';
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

export async function seedMembers(world: World, teams: Team[]): Promise<void> {
  await bulkInsert(
    world.db,
    'members',
    teams.flatMap((team) => [...membersOf(world, team)]),
  );
}
