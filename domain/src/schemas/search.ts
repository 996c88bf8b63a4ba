import Type, { type Static } from 'typebox';

import { LIMITS } from '../limits';
import { AcademySummary } from './academies';
import { AthleteSummary, Standing } from './athletes';
import { Cursor, Text } from './common';
import { Eligibility } from './meetups';

export const AcademySearchQuery = Type.Object({
  q: Type.Optional(Text({ min: 0, max: LIMITS.searchText.max })),
  region: Type.Optional(Type.String({ maxLength: 100, description: 'The id of a country, a state or a city.' })),
  cursor: Cursor,
});
export type AcademySearchQuery = Static<typeof AcademySearchQuery>;

export const SearchQuery = Type.Object({
  ...AcademySearchQuery.properties,
  challengeable: Type.Optional(Type.Boolean({ description: 'Keeps only those whom you may challenge.' })),
});
export type SearchQuery = Static<typeof SearchQuery>;

const nearMatch = Type.Boolean({
  description: 'Whether the name matches only loosely: by a typo, by its sound or without one of the words.',
});

export const SearchResult = Type.Object({
  ...AthleteSummary.properties,
  ...Standing.properties,
  alsoKnownAs: Type.String(),
  weightKg: Type.Number(),
  challenge: Eligibility,
  nearMatch,
});
export type SearchResult = Static<typeof SearchResult>;

export const AcademyResult = Type.Object({ ...AcademySummary.properties, nearMatch });
export type AcademyResult = Static<typeof AcademyResult>;
