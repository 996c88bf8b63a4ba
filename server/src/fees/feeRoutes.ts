import { Cursor, CursorQuery, Id, IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import { Fee, FeeInput, FeeStatus, MonthOfFees, Period } from '@jiu-jitsu/domain/schemas/fees';
import Type from 'typebox';

import { requireAcademy, requireOwnAcademy } from '../academies/lookup';
import { route } from '../http/route';
import { monthOfFees, ownFees } from './feeLists';
import { endFee, markPaid, setFee } from './feeTerms';

const payment = {
  url: '/academies/:id/fees/:memberId/payments/:period',
  params: Type.Object({ id: Id, memberId: Id, period: Period }),
};

export const feeRoutes = [
  route(
    {
      method: 'GET',
      url: '/academies/:id/fees',
      summary: 'A month’s fees and totals, this month’s by default. Admin only',
      params: IdParams,
      query: Type.Object({ period: Type.Optional(Period), status: Type.Optional(FeeStatus), cursor: Cursor }),
      reply: MonthOfFees,
    },
    async (context, { params, query }) => monthOfFees(context, await requireOwnAcademy(context, params.id), query),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/my-fees',
      summary: 'Your own fees at an academy',
      params: IdParams,
      query: CursorQuery,
      reply: Page(Fee),
    },
    async (context, { params, query }) => ownFees(context, await requireAcademy(context, params.id), query.cursor),
  ),
  route(
    {
      method: 'POST',
      url: '/academies/:id/fees',
      summary: 'Give followers a monthly fee, or change theirs, from this month or the next. Admin only',
      params: IdParams,
      body: FeeInput,
    },
    async (context, { params, body }) => setFee(context, await requireOwnAcademy(context, params.id), body),
  ),
  route(
    {
      method: 'POST',
      url: '/academies/:id/fees/:memberId/end',
      summary: 'End a member’s fee: nothing is owed from this month or the next. Admin only',
      params: Type.Object({ id: Id, memberId: Id }),
      body: Type.Object({ from: Type.Optional(Period) }),
    },
    async (context, { params, body }) =>
      endFee(context, await requireOwnAcademy(context, params.id), params.memberId, body.from),
  ),
  route({ method: 'PUT', ...payment, summary: 'Mark a month’s fee paid. Admin only' }, async (context, { params }) =>
    markPaid(context, await requireOwnAcademy(context, params.id), params.memberId, params.period),
  ),
  route(
    { method: 'DELETE', ...payment, summary: 'Undo a mark of paid. Admin only' },
    async (context, { params: { id, memberId, period } }) => {
      const academy = await requireOwnAcademy(context, id);
      await context.db
        .deleteFrom('feePayments')
        .where((row) => row.and({ academyId: academy.id, memberId, period }))
        .execute();
    },
  ),
];
