import type { Lifetime } from '@jiu-jitsu/domain/training';

import { lockAthletes } from '../athletes/lookup';
import { notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { dateIn } from '../timeZones';

/** Locks the viewer, so that their writes take turns, and gives the dates that their past can have. */
export async function lockViewer({ db, viewer, now }: RequestContext): Promise<Lifetime> {
  const [athlete] = await lockAthletes(db, [viewer.id]);
  if (!athlete) throw notFound();
  return { birthDate: athlete.birthDate, today: dateIn(athlete.timeZone, now) };
}
