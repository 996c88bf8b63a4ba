import Type, { type Static } from 'typebox';

import { REPORT_REASON } from '../reports';
import { Id, Instant, NewId, Nullable, Text } from './common';

export const BlockedPerson = Type.Object({
  id: Id,
  displayName: Nullable(Type.String({ description: 'Null for someone whom you could not see when you blocked them.' })),
  createdAt: Instant,
});
export type BlockedPerson = Static<typeof BlockedPerson>;

export const ReportInput = Type.Object({ id: Type.Optional(NewId), targetId: Id, reason: Text(REPORT_REASON) });
export type ReportInput = Static<typeof ReportInput>;

export const Report = Type.Object({ id: Id, reporterId: Id, targetId: Id, reason: Type.String(), createdAt: Instant });
export type Report = Static<typeof Report>;

export const Operator = Type.Object({ contactEmail: Nullable(Type.String()), termsUrl: Nullable(Type.String()) });
