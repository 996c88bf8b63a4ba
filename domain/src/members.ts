import { isMinorOn } from './age';
import { BELTS } from './belts';
import type { CalendarDate } from './calendar';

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
  email: { min: 0, max: 254 },
  phone: { min: 0, max: 40 },
} as const;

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
