import Type, { type Static } from 'typebox';

import { LIMITS } from '../limits';
import { FIGHT_RESULTS, RANKING_METRICS } from '../record';
import { AthleteSummary } from './athletes';
import { Belt, CalendarDate, Id, NewId, Nullable, OneOf, Page, Text } from './common';

const FightResult = OneOf(FIGHT_RESULTS);

export const Fight = Type.Object({
  id: Id,
  userId: Id,
  opponentName: Type.String(),
  opponentId: Nullable(Type.String({ description: 'A challenge’s opponent, if you may see them.' })),
  isOpponentUnder18: Type.Boolean({ description: 'The opponent is a hidden minor, and so is not named to you.' }),
  date: CalendarDate,
  result: FightResult,
  method: Type.String(),
  event: Nullable(Type.String()),
  challengeId: Nullable(Type.String({ description: 'Null for a self-logged fight.' })),
});
export type Fight = Static<typeof Fight>;

export const FightPage = Type.Object({
  ...Page(Fight).properties,
  selfLogged: Type.Object({ wins: Type.Integer(), losses: Type.Integer(), draws: Type.Integer() }),
});
export type FightPage = Static<typeof FightPage>;

const editableFields = {
  opponentName: Text(LIMITS.shortText),
  date: CalendarDate,
  result: FightResult,
  method: Text(LIMITS.shortText),
  event: Type.Optional(Nullable(Text({ ...LIMITS.shortText, min: 0 }))),
};

export const FightInput = Type.Object({ id: Type.Optional(NewId), ...editableFields });
export type FightInput = Static<typeof FightInput>;

export const FightChanges = Type.Partial(Type.Object(editableFields));
export type FightChanges = Static<typeof FightChanges>;

export const RankingQuery = Type.Object({
  region: Type.Optional(Type.String({ maxLength: 100, description: 'Your own city unless given.' })),
  by: Type.Optional(OneOf(RANKING_METRICS)),
  belt: Type.Optional(Belt),
});
export type RankingQuery = Static<typeof RankingQuery>;

const standing = {
  position: Type.Integer(),
  score: Type.Integer({ description: 'Counts at most one from each other person in a calendar month (UTC).' }),
};
const RankedAthlete = Type.Object({ ...AthleteSummary.properties, ...standing });

export const Ranking = Type.Object({
  ...Page(RankedAthlete).properties,
  own: Nullable(Type.Object(standing, { description: 'Null if you live elsewhere or have not scored.' })),
});
export type Ranking = Static<typeof Ranking>;
