import type { Point } from '@jiu-jitsu/domain/geo';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { wallClock } from '@jiu-jitsu/domain/localTime';
import { isCalendarDate } from '@jiu-jitsu/domain/calendar';
import { checkText } from '@jiu-jitsu/domain/problems';
import type { StartInput, TermsInput } from '@jiu-jitsu/domain/schemas/meetups';
import { tidyLine } from '@jiu-jitsu/domain/text';

import { nearestCity } from '../regions/nearestCity';
import { invalidInput, refuseProblems } from '../http/errors';
import type { Context } from '../services';
import { instantAt, zoneNamed } from '../timeZones';

/** A write holds it until the commit, so that a move of the academy cannot miss the new meetup. */
function findAcademy({ db }: Context, id: string) {
  return db
    .selectFrom('academies')
    .select(['name', 'lat', 'lng', 'timeZone'])
    .where('id', '=', id)
    .$if(db.isTransaction, (query) => query.forShare())
    .executeTakeFirst();
}

/** An academy's own zone, or else that of the city nearest to the point. */
export async function timeZoneAt(context: Context, point: Point, academyId?: string): Promise<string> {
  const academy = academyId ? await findAcademy(context, academyId) : undefined;
  return (academy ?? nearestCity(point)).timeZone;
}

export function pinColumns({ lat, lng }: Point) {
  return { placeLat: lat, placeLng: lng, announcedLat: lat, announcedLng: lng };
}

export async function placeColumns(context: Context, { place, academyId }: TermsInput) {
  if (!academyId) {
    const placeLabel = tidyLine(place.label);
    refuseProblems({ 'place.label': checkText(placeLabel, LIMITS.shortText) });
    return { academyId: null, ...pinColumns(place), placeLabel, timeZone: nearestCity(place).timeZone };
  }
  // The name too comes from the academy, or a label could send someone under 18 elsewhere.
  const academy = await findAcademy(context, academyId);
  if (!academy) throw invalidInput({ academyId: { code: 'academy_gone' } });
  return { academyId, ...pinColumns(academy), placeLabel: academy.name, timeZone: academy.timeZone };
}

/** The instant that a request names, either as such or by the clocks of the place. */
export function readStart({ startAt, localStart }: StartInput, timeZone: string): Date {
  if (localStart === undefined) {
    if (startAt === undefined) throw invalidInput({ startAt: { code: 'required' } });
    return new Date(startAt);
  }
  const [date = '', time] = localStart.split('T');
  if (!isCalendarDate(date)) throw invalidInput({ localStart: { code: 'invalid_date' } });
  const start = instantAt(timeZone, date, time);
  if (wallClock(zoneNamed(timeZone), start).time !== time) throw invalidInput({ localStart: { code: 'time_skipped' } });
  return start;
}
