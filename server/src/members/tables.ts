import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { RosterBelt } from '@jiu-jitsu/domain/members';

/** What an academy keeps about one person, with or without an account. Attendance and fees point at it. */
export interface MemberRow {
  id: string;
  academyId: string;
  athleteId: string | null;
  /** A visitor has only attended, and is not on the roster. */
  status: 'visitor' | 'active' | 'left';
  /** Whether the athlete asked to join or accepted. Until then, an active record with an athlete is an offer. */
  isAccepted: boolean;
  role: 'student' | 'coach';
  name: string;
  nameSource: 'staff' | 'account' | 'deleted';
  belt: RosterBelt | null;
  stripes: number;
  isBeltFromAccount: boolean;
  birthDate: CalendarDate | null;
  email: string | null;
  phone: string | null;
  guardian: string | null;
  joinedOn: CalendarDate | null;
  leftOn: CalendarDate | null;
  note: string;
  /** The ids of the records merged into this one, which a device's queue may still hold. */
  formerIds: string[];
}

export interface MemberPromotionRow {
  memberId: string;
  date: CalendarDate;
  belt: RosterBelt;
  stripes: number;
  promotedBy: string | null;
}

declare module '../db/database' {
  interface Tables {
    members: MemberRow;
    memberPromotions: MemberPromotionRow;
    joinRequests: { academyId: string; athleteId: string; createdAt: Date };
  }
}
