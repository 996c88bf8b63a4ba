import { datesFrom, lessonsOn, type Lesson } from '@jiu-jitsu/domain/timetable';

import { photoIdsOf } from '../academies/present';
import type { AcademyRow } from '../academies/tables';
import { weeklyClasses } from '../classes/classes';
import { closuresFrom } from '../classes/lessons';
import { photoUrl } from '../photos/store';
import type { Context, Feature } from '../services';
import { dateIn, zoneNamed } from '../timeZones';
import { academyPage } from './academyPage';

const ACADEMY_PATH = /^academies\/([\w-]{1,64})\/?$/;

/** The lessons of today and the six days after it, the cancelled ones too. */
async function comingLessons({ db, now }: Context, { id, timeZone }: AcademyRow): Promise<Lesson[]> {
  const today = dateIn(timeZone, now);
  const dates = datesFrom(today, 7);
  const [classes, closures, stored] = await Promise.all([
    weeklyClasses(db, id),
    closuresFrom(db, id, today),
    db.selectFrom('lessons').selectAll().where('academyId', '=', id).where('date', 'in', dates).execute(),
  ]);
  const lessons = stored.map((lesson) => ({ ...lesson, own: null, hasCheckIns: false }));
  return lessonsOn({ classes, closures, lessons, instructors: [] }, dates, zoneNamed(timeZone), today);
}

export const publicPage: Feature = {
  routes: [],
  async publicPage(context, path, language) {
    const { db, services } = context;
    const id = ACADEMY_PATH.exec(path)?.[1];
    const academy =
      id &&
      (await db
        .selectFrom('academies')
        .selectAll()
        .where('id', '=', id)
        .where('isPublished', '=', true)
        .executeTakeFirst());
    if (!academy) return null;
    const [photoIds, lessons] = await Promise.all([photoIdsOf(db, academy.id), comingLessons(context, academy)]);
    return academyPage({
      academy,
      photos: photoIds.map(photoUrl),
      lessons,
      language,
      origin: services.publicUrl ?? '',
    });
  },
};
