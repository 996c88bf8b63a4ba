import { ageOn, isMinorOn } from './age';
import { BELTS } from './belts';
import type { CalendarDate } from './calendar';
import { LIMITS } from './limits';
import { checkText, type Problem, type Problems } from './problems';
import type { MemberFields } from './schemas/members';
import { normalizeEmail } from './signIn';
import { hasPiledMarks, tidyLine } from './text';

/** Fewest rights first. Each role may do all that the ones before it may. */
export const ROLES = ['visitor', 'member', 'coach', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export function hasRole(role: Role, least: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(least);
}

export const YOUTH_COLORS = ['grey', 'yellow', 'orange', 'green'] as const;
export type YouthColor = (typeof YOUTH_COLORS)[number];
export type YouthBelt = YouthColor | `${YouthColor}_${'white' | 'black'}`;

const YOUTH_BELTS = YOUTH_COLORS.flatMap((color): YouthBelt[] => [`${color}_white`, color, `${color}_black`]);
const [WHITE, ...ADULT_COLORS] = BELTS;

/** Lowest first. The youth belts lie between white and blue. */
export const ROSTER_BELTS = [WHITE, ...YOUTH_BELTS, ...ADULT_COLORS] as const;
export type RosterBelt = (typeof ROSTER_BELTS)[number];

export const isYouthBelt = (belt: RosterBelt): belt is YouthBelt => YOUTH_BELTS.some((youth) => youth === belt);

export const MEMBER_LIMITS = {
  members: 5000,
  fileBytes: 5 * 1024 * 1024,
  fileRows: 5000,
  fileColumns: 100,
  openRequests: 20,
  name: { min: 1, max: LIMITS.displayName.max },
  contact: { min: 0, max: LIMITS.shortText.max },
} as const;

/** What a column of an imported roster can be. */
export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'email',
  'phone',
  'birthDate',
  'guardian',
  'belt',
  'stripes',
  'joinedOn',
  'note',
  'fee',
  'currency',
  'dueDay',
  'recordId',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface AgeSigns {
  birthDate: CalendarDate | null;
  belt: RosterBelt | null;
  guardian: string | null;
}

/** A record with no birth date is a child's if it has a youth belt or a guardian. */
export function isChild({ birthDate, belt, guardian }: AgeSigns, today: CalendarDate): boolean {
  if (birthDate) return isMinorOn(birthDate, today);
  return guardian !== null || (belt !== null && isYouthBelt(belt));
}

function checkEmail(email: string): Problem | undefined {
  return hasPiledMarks(email) || !normalizeEmail(email) ? { code: 'invalid_email' } : undefined;
}

function checkBirthDate(birthDate: CalendarDate, today: CalendarDate): Problem | undefined {
  return birthDate > today || ageOn(birthDate, today) > LIMITS.age.max ? { code: 'not_a_birth_date' } : undefined;
}

/** What is wrong with the fields that are given. The form, the API and an import all ask this. */
export function checkMemberFields(fields: MemberFields, today: CalendarDate): Problems<keyof MemberFields> {
  const { name, email, phone, birthDate, guardian, note } = fields;
  return {
    name: name === undefined ? undefined : checkText(tidyLine(name), MEMBER_LIMITS.name),
    email: email?.trim() ? checkEmail(email) : undefined,
    phone: checkText(phone ?? '', MEMBER_LIMITS.contact),
    birthDate: birthDate ? checkBirthDate(birthDate, today) : undefined,
    guardian: checkText(guardian ?? '', MEMBER_LIMITS.contact),
    note: checkText(note ?? '', LIMITS.longText),
  };
}

/** The fields that are given, as they are stored. An emptied one is null. */
export function tidyMemberFields<Fields extends MemberFields>(fields: Fields): Fields {
  const { name, email, phone, guardian, note } = fields;
  return {
    ...fields,
    ...(typeof name === 'string' && { name: tidyLine(name) }),
    ...(typeof email === 'string' && { email: normalizeEmail(email) }),
    ...(typeof phone === 'string' && { phone: tidyLine(phone) || null }),
    ...(typeof guardian === 'string' && { guardian: tidyLine(guardian) || null }),
    ...(typeof note === 'string' && { note: note.trim() }),
  };
}
