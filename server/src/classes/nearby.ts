import { attendanceStatus } from '@jiu-jitsu/domain/attendance';
import { isoWeekday } from '@jiu-jitsu/domain/calendar';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { NearbyLesson, NearbyQuery } from '@jiu-jitsu/domain/schemas/classes';
import { Id, type Page } from '@jiu-jitsu/domain/schemas/common';
import { DAY_PARTS, lessonOn, timeLesson, TIMETABLE_LIMITS } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';
import Type from 'typebox';

import { invalidInput } from '../http/errors';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { findCity } from '../regions/gazetteer';
import { utcOffsetsOf, zoneNamed } from '../timeZones';
import { ownAttendance } from './schedule';
import type { ClassRow } from './tables';

const paging = keysetPaging(Type.Tuple([Type.String(), Type.Integer({ minimum: 0, maximum: 2 ** 30 }), Id]));
const KM_PER_DEGREE = 111.195;

function centreOf({ region, lat, lng }: NearbyQuery): Point {
  if (region === undefined && lat !== undefined && lng !== undefined) return { lat, lng };
  const city = findCity(region ?? '');
  if (!city) throw invalidInput({ region: { code: region ? 'not_a_city' : 'required' } });
  return city.location;
}

/** The academies within reach of the centre, and all of the city's own. Over so short a way the earth is flat. */
function academiesNear({ lat, lng }: Point, cityId: string | undefined) {
  const reach = TIMETABLE_LIMITS.nearKm / KM_PER_DEGREE;
  const narrowing = Math.max(Math.cos((lat * Math.PI) / 180), 0.01);
  const wide = reach / narrowing;
  // The second range holds what lies across the 180th meridian.
  const across = lng - 360 * Math.sign(lng);
  const eastward = sql`least(abs(lng - ${lng}), 360 - abs(lng - ${lng})) * ${narrowing}`;
  const degrees = sql`sqrt((lat - ${lat}) ^ 2 + (${eastward}) ^ 2)`;
  return sql`
    select id, name, time_zone, (${degrees} * ${KM_PER_DEGREE * 1000})::integer as metres from academies
    where city_id = ${cityId ?? null} or (
      lat between ${lat - reach} and ${lat + reach}
      and (lng between ${lng - wide} and ${lng + wide} or lng between ${across - wide} and ${across + wide})
      and ${degrees} <= ${reach})`;
}

interface Row extends ClassRow {
  name: string;
  timeZone: string;
  metres: number;
  own: 'confirmed' | 'checked_in' | null;
}

/** One day's lessons across the academies near a place: by time, then nearest first. */
export async function lessonsNear(
  { db, viewer, now }: RequestContext,
  query: NearbyQuery,
): Promise<Page<NearbyLesson>> {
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
    with near as (${academiesNear(centreOf(query), query.region)}),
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
