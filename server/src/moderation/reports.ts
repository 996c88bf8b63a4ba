import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { Report, ReportInput } from '@jiu-jitsu/domain/schemas/safety';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { lockName } from '../db/transaction';
import { tooMany, waitUnderLimit } from '../http/errors';
import type { RequestContext } from '../http/route';
import type { Context } from '../services';
import { redact } from './redact';
import type { ReportRow } from './tables';

/** The names and the email are null where there is no such account, or no longer. */
export interface ListedReport extends ReportRow {
  reporterName: string | null;
  targetName: string | null;
  targetEmail: string | null;
  isTargetSuspended: boolean | null;
}

export async function fileReport({ db, now, viewer }: RequestContext, input: ReportInput): Promise<Report> {
  await lockName(db, `reports ${viewer.id}`);
  const limit = LIMITS.reportsPerDay;
  const latest = db.selectFrom('reports').select('createdAt').where('reporterId', '=', viewer.id);
  const waitMs = waitUnderLimit(await latest.orderBy('createdAt', 'desc').limit(limit).execute(), limit, DAY_MS, now);
  if (waitMs > 0)
    throw tooMany('too_many_reports', `An athlete may send at most ${limit} reports a day.`, limit, waitMs);

  const { id = newId(), targetId, reason } = input;
  const report = { id, reporterId: viewer.id, targetId, reason: reason.trim() };
  await db
    .insertInto('reports')
    .values({ ...report, createdAt: now })
    .execute();
  return { ...report, createdAt: now.toISOString() };
}

/** Newest first, for the operator. The text is as its writer typed it: escape it before printing. */
export function listReports(db: Db, { limit = 50, offset = 0 } = {}): Promise<ListedReport[]> {
  return db
    .selectFrom('reports')
    .leftJoin('athletes as reporter', 'reporter.id', 'reports.reporterId')
    .leftJoin('athletes as target', 'target.id', 'reports.targetId')
    .leftJoin('accounts', 'accounts.id', 'target.id')
    .selectAll('reports')
    .select([
      'reporter.displayName as reporterName',
      'target.displayName as targetName',
      'accounts.email as targetEmail',
      'target.suspended as isTargetSuspended',
    ])
    .orderBy('reports.createdAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
}

/** Reports outlive an account, but its name and email must not live on in their text. */
export async function redactReports({ db }: Context, { id, displayName }: AthleteRow): Promise<void> {
  const { email } = await db.selectFrom('accounts').select('email').where('id', '=', id).executeTakeFirstOrThrow();
  const reports = await db
    .selectFrom('reports')
    .select(['id', 'reason'])
    .where((row) => row.or({ targetId: id, reporterId: id }))
    .execute();
  for (const report of reports) {
    const reason = redact(report.reason, { displayName, email });
    if (reason !== report.reason) await db.updateTable('reports').set({ reason }).where('id', '=', report.id).execute();
  }
}
