import { listReports, setSuspended, type ListedReport } from '../moderation';
import type { Services } from '../services';
import { OperatorError } from '../settings';

const REPORTS_A_PAGE = 50;
// Control codes, line separators, and the marks that reorder a line.
const ACTS_ON_A_TERMINAL = /[\p{Cc}\u2028\u2029\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;

/** Users' text, with whatever a terminal would obey spelled out. */
function inert(text: string): string {
  return text.replace(ACTS_ON_A_TERMINAL, (code) => `\\u${code.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function describeReport(report: ListedReport): string {
  const { createdAt, targetId, targetName, targetEmail, isTargetSuspended, reporterId, reporterName, reason } = report;
  const target = targetName === null ? 'no such account' : `${targetName} <${targetEmail}>`;
  return [
    createdAt.toISOString(),
    `  About: ${targetId}, ${target}${isTargetSuspended ? ' (suspended)' : ''}`,
    `  From:  ${reporterId === null ? 'a deleted account' : `${reporterId}, ${reporterName}`}`,
    ...reason.split(/\r?\n/).map((line) => `  > ${line}`),
  ]
    .map(inert)
    .join('\n');
}

export async function printReports({ database }: Services, page: number): Promise<void> {
  const reports = await listReports(database.db, { limit: REPORTS_A_PAGE + 1, offset: (page - 1) * REPORTS_A_PAGE });
  console.log(reports.slice(0, REPORTS_A_PAGE).map(describeReport).join('\n\n') || 'No reports.');
  if (reports.length > REPORTS_A_PAGE) console.log(`\nFor older ones, add --page ${page + 1}`);
}

export async function changeSuspension(services: Services, idOrEmail: string, suspended: boolean): Promise<void> {
  const athlete = await setSuspended(services, idOrEmail, suspended);
  if (!athlete) throw new OperatorError(inert(`No athlete has the id or email "${idOrEmail}".`));
  console.log(inert(`${athlete.displayName} (${athlete.id}) ${suspended ? 'is suspended' : 'can sign in again'}.`));
}
