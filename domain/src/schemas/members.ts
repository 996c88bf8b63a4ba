import Type, { type Static } from 'typebox';

import { ACADEMY_LIMITS } from '../academy';
import { LIMITS } from '../limits';
import { DATE_ORDERS, IMPORT_FIELDS, ROSTER_BELTS } from '../members';
import { AthleteSummary } from './athletes';
import { CalendarDate, Currency, Id, Instant, NewId, Nullable, OneOf, Text, Whole } from './common';

export const RosterBelt = OneOf(ROSTER_BELTS);

/** A record as the rows of an academy's own lists show it. */
export const MemberSummary = Type.Object({
  id: Id,
  name: Type.String(),
  isDeleted: Type.Boolean({ description: 'Whether the name went with a deleted account.' }),
  belt: Nullable(RosterBelt),
  stripes: Type.Integer(),
  status: OneOf(['visitor', 'active', 'left']),
});
export type MemberSummary = Static<typeof MemberSummary>;

export const LinkedMember = Type.Object({ ...MemberSummary.properties, athleteId: Nullable(Id) });
export type LinkedMember = Static<typeof LinkedMember>;

/** A person on a class list or a list of fees, under the name on the roster. */
export const ListedMember = Type.Object({
  ...AthleteSummary.properties,
  id: Type.String({ description: 'Their athlete’s id if they have an account, and otherwise `recordId`.' }),
  recordId: Id,
  belt: Nullable(RosterBelt),
  region: Type.String({ description: 'Empty with no account, or one that you cannot see.' }),
});
export type ListedMember = Static<typeof ListedMember>;

const Line = Type.String({ maxLength: 2000 });

const Details = Type.Object({
  name: Line,
  email: Nullable(Line),
  phone: Nullable(Line),
  birthDate: Nullable(CalendarDate),
  guardian: Nullable(Line),
  belt: Nullable(RosterBelt),
  stripes: Whole(LIMITS.stripes),
  joinedOn: Nullable(CalendarDate),
});

/** What staff type or import. */
export const MemberFields = Type.Partial(Type.Object({ ...Details.properties, note: Text(LIMITS.longText) }));
export type MemberFields = Static<typeof MemberFields>;

/** A record as the athlete linked to it sees it. */
export const OwnRecord = Type.Object({ id: Id, ...Details.properties });
export type OwnRecord = Static<typeof OwnRecord>;

/** A record as staff see it. */
export const Member = Type.Object({
  ...Details.properties,
  ...MemberSummary.properties,
  note: Type.String(),
  leftOn: Nullable(CalendarDate),
  role: OneOf(['owner', 'coach', 'student']),
  athleteId: Nullable(Type.String({ description: 'Null with no account, or one that you cannot see.' })),
  isOffer: Type.Boolean({ description: 'Whether the athlete has yet to accept.' }),
  isChild: Type.Boolean(),
  lastAttendedOn: Nullable(CalendarDate),
});
export type Member = Static<typeof Member>;

export const MemberPage = Type.Object({
  ...Member.properties,
  canUnlink: Type.Boolean({ description: 'Whether an account is linked to a record that staff made.' }),
  promotions: Type.Array(
    Type.Object({ date: CalendarDate, belt: RosterBelt, stripes: Type.Integer(), by: Nullable(Type.String()) }),
    { description: 'Newest first.' },
  ),
});
export type MemberPage = Static<typeof MemberPage>;

export const NewMember = Type.Object({
  id: Type.Optional(NewId),
  ...MemberFields.properties,
  athleteId: Type.Optional(Type.String({ ...Id, description: 'A follower, or someone who asked to join.' })),
});
export type NewMember = Static<typeof NewMember>;

export const MemberChanges = Type.Object({
  ...MemberFields.properties,
  athleteId: Type.Optional(Nullable(Type.String({ ...Id, description: 'Links that athlete. Null unlinks.' }))),
  role: Type.Optional(OneOf(['coach', 'student'])),
  status: Type.Optional(OneOf(['active', 'left'])),
});
export type MemberChanges = Static<typeof MemberChanges>;

export const JoinRequest = Type.Object({
  athlete: AthleteSummary,
  createdAt: Instant,
  suggestions: Type.Array(Member, { description: 'Records that may be theirs, likeliest first.' }),
});
export type JoinRequest = Static<typeof JoinRequest>;

export const JoinCode = Type.Object({
  url: Type.String(),
  size: Type.Integer({ description: 'The side of the QR code, in modules.' }),
  path: Type.String({ description: 'Its dark modules, as an SVG path.' }),
});
export type JoinCode = Static<typeof JoinCode>;

export const ImportOptions = Type.Partial(
  Type.Object({
    preview: Type.Boolean({ description: 'Stores nothing.' }),
    dateOrder: OneOf(DATE_ORDERS),
    columns: Type.String({
      maxLength: 2000,
      description: `Each column’s field in order, with commas between, and empty where it is not used: ${IMPORT_FIELDS.join(', ')}.`,
    }),
    hasHeadings: Type.Boolean({ description: 'True unless given.' }),
    currency: Type.String({ ...Currency, description: 'For a new fee whose row names none.' }),
    dueDay: Type.Integer({ ...Whole(ACADEMY_LIMITS.dueDay), description: 'For a new fee whose row names none.' }),
  }),
);
export type ImportOptions = Static<typeof ImportOptions>;

const ImportProblem = Type.Object({
  row: Type.Integer({ description: 'As a spreadsheet numbers it.' }),
  code: Type.String(),
  limit: Type.Optional(Type.Number()),
  field: Type.Optional(OneOf(IMPORT_FIELDS)),
  value: Type.Optional(Type.String({ description: 'The start of the cell at fault, or of the row’s name.' })),
});
export type ImportProblem = Static<typeof ImportProblem>;

export const ImportResult = Type.Object({
  added: Type.Integer(),
  updated: Type.Integer(),
  unchanged: Type.Integer(),
  problems: Type.Array(ImportProblem),
  columns: Type.Array(
    Type.Object({ heading: Type.String(), example: Type.String(), field: Nullable(OneOf(IMPORT_FIELDS)) }),
  ),
  firstRows: Type.Array(Type.Object({ ...MemberSummary.properties, birthDate: Nullable(CalendarDate) }), {
    description: 'The first few records, as they were read.',
  }),
  feeDefaults: Nullable(
    Type.Object(
      { currency: Currency, dueDay: Type.Integer() },
      { description: 'What new fees got where their row was silent. Null if none needed it.' },
    ),
  ),
});
export type ImportResult = Static<typeof ImportResult>;
