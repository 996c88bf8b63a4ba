import type { FeeMonth } from '@jiu-jitsu/domain/schemas/fees';

/** What one member owes for one month. */
export interface FeeRow extends Omit<FeeMonth, 'paidAt'> {
  academyId: string;
  memberId: string;
  paidAt: Date | null;
  /** Marks the newest stored month of a fee that runs on. The months after it are alike, and unpaid. */
  recurs: boolean;
  isOverdueTold: boolean;
}

declare module '../db/database' {
  interface Tables {
    fees: FeeRow;
  }
}
