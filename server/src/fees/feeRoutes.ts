import { Cursor, CursorQuery, Id, IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import { Fee, FeeAccount, FeeChanges, FeeInput, FeeStatus, MonthOfFees, Period } from '@jiu-jitsu/domain/schemas/fees';
import Type from 'typebox';

import { requireAcademy } from '../academies/lookup';
import { sendCsv } from '../csv';
import { route, type RequestContext } from '../http/route';
import { findOwnRecord } from '../members/lookup';
import { requireRole } from '../members/roles';
import { changeFee, endFee, setFee, settle } from './changes';
import { feeCsv } from './feeCsv';
import { feeAccounts, feesOf, monthOfFees } from './feeLists';

const MemberParams = Type.Object({ id: Id, memberId: Id });
const MonthParams = Type.Object({ ...MemberParams.properties, period: Period });
const inMonth = { period: Type.Optional(Period), cursor: Cursor };
const payment = { url: '/academies/:id/fees/:memberId/payments/:period', params: MonthParams } as const;
const waiver = { url: '/academies/:id/fees/:memberId/waivers/:period', params: MonthParams } as const;

const owned = (context: RequestContext, { id }: { id: string }) => requireRole(context, id, 'owner');

export const feeRoutes = [
  route(
    {
      method: 'GET',
      url: '/academies/:id/fees',
      summary: 'A month’s fees and totals, this month’s by default. Overdue ones include earlier months. Owner only',
      params: IdParams,
      query: Type.Object({ ...inMonth, status: Type.Optional(FeeStatus) }),
      reply: MonthOfFees,
    },
    async (context, { params, query }) => monthOfFees(context, await owned(context, params), query),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/fee-accounts',
      summary: 'Each member’s fees from last month on, with all that is unsettled, or all of one member’s. Owner only',
      params: IdParams,
      query: Type.Object({ ...inMonth, memberId: Type.Optional(Id) }),
      reply: Page(FeeAccount),
    },
    async (context, { params, query }) => feeAccounts(context, await owned(context, params), query),
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/fees.csv',
      summary: 'A month’s fees as CSV, with what is unsettled from earlier months. Owner only',
      params: IdParams,
      query: Type.Object({ period: Type.Optional(Period) }),
    },
    async (context, { params, query, response }) =>
      sendCsv(response, 'fees.csv', await feeCsv(context, await owned(context, params), query.period)),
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
    async (context, { params, query }) => {
      const academy = await requireAcademy(context, params.id);
      const member = await findOwnRecord(context.db, academy.id, context.viewer.id);
      return member ? feesOf(context, academy, member, query.cursor) : { items: [], nextCursor: null };
    },
  ),
  route(
    {
      method: 'POST',
      url: '/academies/:id/fees',
      summary: 'Give members or followers a monthly fee, or change theirs, from this month or the next. Owner only',
      params: IdParams,
      body: FeeInput,
    },
    async (context, { params, body }) => setFee(context, await owned(context, params), body),
  ),
  route(
    {
      method: 'PATCH',
      url: '/academies/:id/fees/:memberId',
      summary: 'Change a member’s amount or due day, from this month or the next. Owner only',
      params: MemberParams,
      body: FeeChanges,
    },
    async (context, { params, body }) => changeFee(context, await owned(context, params), params.memberId, body),
  ),
  route(
    {
      method: 'POST',
      url: '/academies/:id/fees/:memberId/end',
      summary: 'End a member’s fee from this month or the next. What is overdue stays owed. Owner only',
      params: MemberParams,
      body: Type.Object({ from: Type.Optional(Period) }),
    },
    async (context, { params, body }) => endFee(context, await owned(context, params), params.memberId, body.from),
  ),
  route({ method: 'PUT', ...payment, summary: 'Mark a month’s fee paid. Owner only' }, async (context, { params }) =>
    settle(context, await owned(context, params), params, 'pay'),
  ),
  route({ method: 'DELETE', ...payment, summary: 'Undo a mark of paid. Owner only' }, async (context, { params }) =>
    settle(context, await owned(context, params), params, 'unpay'),
  ),
  route({ method: 'PUT', ...waiver, summary: 'Waive a month’s fee. Owner only' }, async (context, { params }) =>
    settle(context, await owned(context, params), params, 'waive'),
  ),
  route({ method: 'DELETE', ...waiver, summary: 'Undo a waiver. Owner only' }, async (context, { params }) =>
    settle(context, await owned(context, params), params, 'unwaive'),
  ),
];
