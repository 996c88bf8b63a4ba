import Type, { type Static } from 'typebox';

import { MEETUP_KINDS } from '../meetups';
import { bySkill, SCORE_RANGE } from '../ratings';
import { AthleteSummary } from './athletes';
import { Id, Instant, Nullable, OneOf, Whole } from './common';

const source = { sourceType: OneOf(MEETUP_KINDS), sourceId: Id };
const Scores = Type.Object(bySkill(() => Whole(SCORE_RANGE)));
const Means = Type.Object(bySkill(() => Nullable(Type.Number())));

export const RatingInput = Type.Object({ ...source, scores: Scores, oss: Type.Boolean() });
export type RatingInput = Static<typeof RatingInput>;

export const Rating = Type.Object({ id: Id, raterId: Id, rateeId: Id, ...RatingInput.properties, createdAt: Instant });
export type Rating = Static<typeof Rating>;

/** A completed invite or challenge whose partner may still be rated. */
export const OpenRating = Type.Object({ ...source, partner: AthleteSummary, closesAt: Instant });
export type OpenRating = Static<typeof OpenRating>;

export const Skills = Type.Object({
  means: Means,
  ratingCount: Type.Integer({ description: 'How many ratings the last 12 months hold.' }),
  raterCount: Type.Integer({ description: 'How many different people gave them.' }),
  history: Type.Array(Type.Object({ month: Type.String({ description: 'YYYY-MM' }), means: Means }), {
    description: 'The means as they stood at the end of each month, oldest first. The last are today’s.',
  }),
});
export type Skills = Static<typeof Skills>;
