import { defineRead, dropItems, keepAll } from './defineRead';
import { route } from './route';

export interface SearchTerms {
  /** Empty for everyone in the region. */
  q: string;
  region?: string;
  /** Keeps only the athletes whom the reader may challenge. */
  challengeable?: true;
}

export const searchRead = defineRead({
  request: ({ q, ...terms }: SearchTerms) => route('GET /search', { query: { q: q || undefined, ...terms } }),
  cacheAs: ({ q, region, challengeable }) => `/search ${JSON.stringify([q.toLowerCase(), region, challengeable])}`,
  isBrief: true,
  tags: ['Athletes'],
  withoutBlocked: dropItems(({ id }) => id),
});

export const academySearchRead = defineRead({
  request: ({ q, region }: SearchTerms) => route('GET /academies', { query: { q: q || undefined, region } }),
  cacheAs: ({ q, region }) => `/academies ${JSON.stringify([q.toLowerCase(), region])}`,
  isBrief: true,
  tags: ['Academies'],
  withoutBlocked: keepAll,
});
