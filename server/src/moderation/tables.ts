export interface ReportRow {
  id: string;
  /** Null once the reporter has deleted their account. */
  reporterId: string | null;
  targetId: string;
  reason: string;
  createdAt: Date;
}

declare module '../db/database' {
  interface Tables {
    reports: ReportRow;
  }
}
