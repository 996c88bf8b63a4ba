import type { Period } from '@jiu-jitsu/domain/fees';

export interface FeeTermsRow {
  academyId: string;
  memberId: string;
  startsIn: Period;
  endsBefore: Period | null;
  amount: number;
  currency: string;
  dueDay: number;
}

declare module '../db/database' {
  interface Tables {
    feeTerms: FeeTermsRow;
    feePayments: { academyId: string; period: Period; memberId: string; paidAt: Date };
  }
}
