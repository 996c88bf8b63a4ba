import type { Belt } from '@jiu-jitsu/domain/belts';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Rank } from '@jiu-jitsu/domain/journey';
import type { Generated } from 'kysely';

/** A coach's word for a belt. Each id is null once that account or academy is deleted. */
export interface Vouching {
  coachId: string | null;
  academyId: string | null;
  date: CalendarDate;
}

/** A step of the belt journey. The domain's `KeptStep` says what each column means. */
export interface PromotionsTable extends Rank, Vouching {
  id: string;
  athleteId: string;
  isCurrent: boolean;
  sequence: Generated<number>;
  isJoinedAs: Generated<boolean>;
  loweredFrom: Belt | null;
  heldUntil: Date | null;
  correctedOn: CalendarDate | null;
  challengedUnder: Belt | null;
}

/** A coach's promotion of a member with an account, until they answer. A later one replaces it. */
export interface OfferRow extends Rank, Omit<Vouching, 'academyId'> {
  id: string;
  memberId: string;
  athleteId: string;
}

declare module '../db/database' {
  interface Tables {
    promotions: PromotionsTable;
    promotionOffers: OfferRow;
    beltConfirmations: Vouching & { athleteId: string };
  }
}
