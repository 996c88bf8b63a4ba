import Type, { type Static } from 'typebox';

import { ROSTER_BELTS } from '../members';
import { Id, Nullable, OneOf } from './common';

export const RosterBelt = OneOf(ROSTER_BELTS);

/** A record as the rows of an academy's own lists show it. */
export const MemberSummary = Type.Object({
  id: Id,
  name: Type.String(),
  isDeleted: Type.Boolean({ description: 'Whether the name went with a deleted account.' }),
  belt: Nullable(RosterBelt),
  stripes: Type.Integer(),
  status: OneOf(['visitor', 'active', 'left']),
});
export type MemberSummary = Static<typeof MemberSummary>;
