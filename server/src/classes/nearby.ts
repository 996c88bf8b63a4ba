import { attendanceStatus } from '@jiu-jitsu/domain/attendance';
import { isoWeekday } from '@jiu-jitsu/domain/calendar';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { NearbyLesson, NearbyQuery } from '@jiu-jitsu/domain/schemas/classes';
import { Id, type Page } from '@jiu-jitsu/domain/schemas/common';
import { DAY_PARTS, lessonOn, timeLesson, TIMETABLE_LIMITS } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';
import Type from 'typebox';

import { insideBox, ownPosition } from '../discovery/area';
import { boxAround, metresFrom } from '../discovery/nearest';
import { invalidInput } from '../http/errors';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { findRegion, isCity } from '../regions/gazetteer';
import { utcOffsetsOf, zoneNamed } from '../timeZones';
import { ownAttendance } from './schedule';
import type { ClassRow } from './tables';

const paging = keysetPaging(Type.Tuple([Type.String(), Type.Integer({ minimum: 0, maximum: 2 ** 30 }), Id]));
const REACH_M = TIMETABLE_LIMITS.nearKm * 1000;

const isWithinReach = (centre: Point) =>
  sql`(${insideBox(boxAround(centre, REACH_M), 'academies')} and ${metresFrom(centre, 'academies')} <= ${REACH_M})`;

/** Which academies a query covers, and where their distances are measured from. */
async function areaOf(context: RequestContext, { region, lat, lng }: NearbyQuery) {
  if (region === undefined && lat !== undefined && lng !== undefined) {
    return { centre: { lat, lng }, covers: isWithinReach({ lat, lng }) };
  }
  const found = findRegion(region ?? '');
  if (!found) throw invalidInput({ region: { code: region ? 'not_a_city' : 'required' } });
  return isCity(found)
    ? { centre: found.location, covers: sql`city_id = ${found.id} or ${isWithinReach(found.location)}` }
    : { centre: await ownPosition(context), covers: sql`region_ids @> array[${found.id}::text]` };
}

interface Row extends ClassRow {
  name: string;
  timeZone: string;
  metres: number;
  own: 'confirmed' | 'checked_in' | null;
}

/** One day's lessons across the academies near a place: by time, then nearest first. */
export async function lessonsNear(context: RequestContext, query: NearbyQuery): Promise<Page<NearbyLesson>> {
  const { db, viewer, now } = context;
  const { centre, covers } = await areaOf(context, query);
  const { date, kind, part } = query;
  const after = paging.read(query.cursor);
  const conditions = [
    sql`true`,
    kind?.length && sql`kind = any(${kind})`,
    part && sql`start_time >= ${DAY_PARTS[part][0]} and start_time < ${DAY_PARTS[part][1]}`,
    query.welcomesVisitors && sql`welcomes_visitors`,
    after && sql`(start_time, metres, id) > (${after[0]}, ${after[1]}, ${after[2]})`,
  ].filter(Boolean);
  const details = sql`academy_id, title, start_time, duration_min, kind, welcomes_visitors`;

  const { rows } = await sql<Row>`
    with near as (select id, name, time_zone, ${metresFrom(centre, 'academies')} as metres from academies where ${covers}),
    held as (
      select class_id as id, ${details}, name, time_zone, metres, ${ownAttendance(viewer.id)}
      from near join lessons on academy_id = near.id and date = ${date}
      where cancel_note is null and not is_dropped
      union all
      select classes.id, ${details}, name, time_zone, metres, null
      from near join classes on academy_id = near.id and weekday = ${isoWeekday(date)} and removed_at is null
      where not exists (select from lessons where class_id = classes.id and date = ${date})
    )
    select * from held
    where ${sql.join(conditions, sql` and `)} and not exists (
      select from closures
      where closures.academy_id = held.academy_id and last_date >= ${date}
        and (first_date, from_time) <= (${date}, start_time))
    order by start_time, metres, id limit ${paging.limit}`.execute(db);

  return paging.page(
    rows,
    ({ startTime, metres, id }) => [startTime, metres, id],
    (row) => {
      const { academyId: id, name, timeZone, own } = row;
      const academy = { id, name, timeZone, utcOffsets: utcOffsetsOf(timeZone, now) };
      const lesson = timeLesson(lessonOn(row, date), [], zoneNamed(timeZone));
      const ownStatus = own && attendanceStatus(own === 'checked_in', lesson, now);
      return { ...lesson, academy, distanceKm: Math.round(row.metres / 100) / 10, ownStatus };
    },
  );
}
