import Type, { type Static } from 'typebox';

import { LIMITS } from '../limits';
import { AthleteSummary } from './athletes';
import { Cursor, Text } from './common';
import { Eligibility } from './meetups';

export const SearchQuery = Type.Object({
  q: Type.Optional(Text({ min: 0, max: LIMITS.searchText.max })),
  region: Type.Optional(Type.String({ maxLength: 100, description: 'The id of a country, a state or a city.' })),
  cursor: Cursor,
});
export type SearchQuery = Static<typeof SearchQuery>;

export const SearchResult = Type.Object({
  ...AthleteSummary.properties,
  challenge: Eligibility,
  nearMatch: Type.Boolean({ description: 'Whether the name matches only with a typo forgiven.' }),
});
export type SearchResult = Static<typeof SearchResult>;
