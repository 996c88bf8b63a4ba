import { SKILLS } from '@jiu-jitsu/domain/ratings';
import { sql } from 'kysely';

import { visibleTo } from '../athletes/visibility';
import type { Db, Tables } from '../db/database';

type Read = (db: Db, athleteId: string) => { execute(): Promise<object[]> };

/** The name of the athlete in `column`, or null if the exporter may not see them. */
const visibleName = (athleteId: string, column: string) =>
  sql<string | null>`(select display_name from athletes where id = ${sql.ref(column)} and ${visibleTo(athleteId)})`;

const academyName = (column: string) =>
  sql<string>`(select name from academies where id = ${sql.ref(column)})`.as('academy');

/** The records whose details the athlete may see. A record that was only offered to them is the academy's. */
const recordsOf = (db: Db, athleteId: string) => db.selectFrom('members').where('members.athleteId', '=', athleteId);

/** By table, how to read what one athlete gave. Each becomes a file of the export. */
export const OWN_DATA = {
  accounts: (db, id) => db.selectFrom('accounts').select(['email', 'language', 'createdAt']).where('id', '=', id),
  athletes: (db, id) => db.selectFrom('athletes').selectAll().where('id', '=', id),
  promotions: (db, id) =>
    db
      .selectFrom('promotions')
      .select(['belt', 'stripes', 'date', 'isJoinedAs', visibleName(id, 'coachId').as('promotedBy')])
      .where('athleteId', '=', id)
      .orderBy('date'),
  trainingSessions: (db, id) =>
    db.selectFrom('trainingSessions').selectAll().where('athleteId', '=', id).orderBy('date').orderBy('sequence'),
  fights: (db, id) =>
    db
      .selectFrom('fights')
      .select(['date', 'result', 'method', 'event'])
      .select(sql<string | null>`coalesce(opponent_name, ${visibleName(id, 'opponentId')})`.as('opponentName'))
      .select(sql<boolean>`challenge_id is null`.as('isSelfLogged'))
      .where('athleteId', '=', id)
      .orderBy('date'),
  ratings: (db, id) =>
    db
      .selectFrom('ratings')
      .select([visibleName(id, 'rateeId').as('athlete'), ...SKILLS, 'oss', 'createdAt'])
      .where('raterId', '=', id)
      .orderBy('createdAt'),
  meetups: (db, id) => {
    const own = (side: 'from' | 'to', other: 'from' | 'to') =>
      db
        .selectFrom('meetups')
        .select(['id', 'kind', 'startAt', 'timeZone', 'durationMin', 'placeLabel', 'price', 'currency', 'note'])
        .select(['attire', 'format', 'prize', `${side}Method as ownMethod`, `${side}Note as ownResultNote`])
        .select([`${side}Verdict as ownVerdict`, sql<string>`${side}::text`.as('ownSide')])
        .select(visibleName(id, `${other}Id`).as('with'))
        .where(`${side}Id`, '=', id);
    // What someone since blocked had sent is theirs, and the app no longer shows it.
    const received = own('to', 'from').where(
      sql<boolean>`(from_id is null or ${visibleName(id, 'fromId')} is not null)`,
    );
    return own('from', 'to').unionAll(received).orderBy('startAt');
  },
  messages: (db, id) =>
    db.selectFrom('messages').select(['threadId', 'body', 'sentAt']).where('senderId', '=', id).orderBy('sentAt'),
  blocks: (db, id) => db.selectFrom('blocks').select(['blockedId', 'createdAt']).where('blockerId', '=', id),
  reports: (db, id) =>
    db.selectFrom('reports').select(['targetId', 'reason', 'createdAt']).where('reporterId', '=', id),
  mutedTopics: (db, id) => db.selectFrom('mutedTopics').select('topic').where('athleteId', '=', id),
  follows: (db, id) =>
    db
      .selectFrom('follows')
      .select([academyName('academyId'), 'createdAt'])
      .where('athleteId', '=', id),
  joinRequests: (db, id) =>
    db
      .selectFrom('joinRequests')
      .select([academyName('academyId'), 'createdAt'])
      .where('athleteId', '=', id),
  members: (db, id) =>
    recordsOf(db, id)
      .select([academyName('academyId'), 'status', 'role', 'name', 'belt', 'stripes', 'joinedOn', 'leftOn'])
      .where('isAccepted', '=', true),
  attendance: (db, id) =>
    recordsOf(db, id)
      .innerJoin('attendance', 'attendance.memberId', 'members.id')
      .innerJoin('classes', 'classes.id', 'attendance.classId')
      .select([academyName('members.academyId'), 'title', 'date', 'hasConfirmed', 'checkedInAt'])
      .orderBy('date'),
  fees: (db, id) =>
    recordsOf(db, id)
      .innerJoin('fees', 'fees.memberId', 'members.id')
      .select([academyName('members.academyId'), 'period', 'amount', 'currency', 'dueDay', 'paidAt'])
      .orderBy('period'),
  academies: (db, id) => db.selectFrom('academies').selectAll().where('ownerId', '=', id),
  classes: (db, id) =>
    db
      .selectFrom('classes')
      .innerJoin('academies', 'academies.id', 'academyId')
      .select(['name as academy', 'title', 'weekday', 'startTime', 'durationMin'])
      .where('ownerId', '=', id)
      .where('removedAt', 'is', null),
  closures: (db, id) =>
    db
      .selectFrom('closures')
      .selectAll()
      .where('academyId', 'in', db.selectFrom('academies').select('id').where('ownerId', '=', id)),
} satisfies { [Table in keyof Tables]?: Read };

const WORKED_OUT = 'The server works it out from other tables.';
const SECRET = 'It holds sign-in secrets, or counts against a limit.';
const OF_ACADEMY = 'An academy keeps it about other people, and its staff export it there.';

/** Why each other table is left out. A test fails on a table that is in neither list. */
export const NOT_EXPORTED: Record<string, string> = {
  photos: 'They are exported as image files.',
  academyPhotos: 'They are exported as image files.',
  notifications: WORKED_OUT,
  searchEntries: WORKED_OUT,
  athleteVocabulary: WORKED_OUT,
  academyVocabulary: WORKED_OUT,
  storedReplies: WORKED_OUT,
  deletedSessions: SECRET,
  mapCells: WORKED_OUT,
  progressTotals: WORKED_OUT,
  sessions: SECRET,
  signInCodes: SECRET,
  wrongCodes: SECRET,
  mailReaders: SECRET,
  calendarLinks: SECRET,
  skips: 'Each names another person, and ends after a week.',
  migrations: 'It is about the database.',
  academyInstructors: OF_ACADEMY,
  lessons: OF_ACADEMY,
  unticks: 'It only puts the ticks of an academy’s staff in order.',
  memberPromotions: OF_ACADEMY,
  promotionOffers: OF_ACADEMY,
  beltConfirmations: 'It is a coach’s word. The profile says whether the belt is confirmed.',
};
