import { defineRead, dropItems } from './defineRead';
import { route } from './route';

export interface SearchTerms {
  /** Empty for everyone in the region. */
  q: string;
  region?: string;
}

export const searchRead = defineRead({
  request: ({ q, region }: SearchTerms) => route('GET /search', { query: { q: q || undefined, region } }),
  cacheAs: ({ q, region }) => `/search ${JSON.stringify([q.toLowerCase(), region])}`,
  isBrief: true,
  tags: ['Athletes'],
  withoutBlocked: dropItems(({ id }) => id),
});
