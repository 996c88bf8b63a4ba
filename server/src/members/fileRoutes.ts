import { MEMBER_LIMITS, type ImportField } from '@jiu-jitsu/domain/members';
import { IdParams } from '@jiu-jitsu/domain/schemas/common';
import { ImportOptions, ImportResult } from '@jiu-jitsu/domain/schemas/members';
import Type from 'typebox';

import { sendCsv, type CsvRows } from '../csv';
import { currentFees } from '../fees/months';
import { ApiError } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import { withUploadedFile } from '../http/uploads';
import { importRoster } from './import/importRoster';
import { readSheet, unreadable } from './import/readSheet';
import { beltName, headingOf } from './import/vocabulary';
import { inNameOrder } from './lookup';
import { requireRole, type AcademyWithRole } from './roles';

const DETAILS = ['name', 'email', 'phone', 'birthDate', 'guardian', 'belt', 'stripes', 'joinedOn', 'note'] as const;

/** The roster in the reader's language, as an import reads it back. Only the owner's holds fees. */
async function exportRoster({ db, now, language }: RequestContext, academy: AcademyWithRole): Promise<CsvRows> {
  const active = db
    .selectFrom('members')
    .selectAll()
    .where((row) => row.and({ academyId: academy.id, status: 'active' }));
  const fees = academy.role === 'owner' ? await currentFees(db, academy, now) : null;
  const fields: ImportField[] = [...DETAILS, ...(fees ? (['fee', 'currency', 'dueDay'] as const) : []), 'recordId'];

  const rows = (await inNameOrder(active, null).execute()).map((member) => {
    const fee = fees?.get(member.id);
    const cells: Partial<Record<ImportField, string | number | null>> = {
      ...member,
      belt: member.belt && beltName(member.belt, language),
      recordId: member.id,
      fee: fee?.amount,
      currency: fee?.currency,
      dueDay: fee?.dueDay,
    };
    return fields.map((field) => cells[field]);
  });
  return [fields.map((field) => headingOf(field, language)), ...rows];
}

const megabytes = MEMBER_LIMITS.fileBytes / 2 ** 20;
const FILE_RULES = {
  maxBytes: MEMBER_LIMITS.fileBytes,
  tooLarge: () =>
    new ApiError(413, 'roster_too_large', `A roster file may have ${megabytes} MB.`, { values: { limit: megabytes } }),
  notAFile: unreadable,
};

export const fileRoutes = [
  route(
    {
      method: 'POST',
      url: '/academies/:id/members/import',
      summary: 'Add and update members from pasted cells, a CSV file or a workbook. Owner only',
      params: IdParams,
      query: ImportOptions,
      readUpload: (request) => withUploadedFile(request, FILE_RULES, readSheet),
      reply: ImportResult,
    },
    async (context, { params, query, upload }) =>
      importRoster(context, await requireRole(context, params.id, 'owner'), upload, query),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/members.csv',
      summary: 'The roster as CSV. Staff only',
      params: IdParams,
      reply: Type.Unknown(),
    },
    async (context, { params, response }) =>
      sendCsv(response, 'members.csv', await exportRoster(context, await requireRole(context, params.id, 'coach'))),
  ),
];
