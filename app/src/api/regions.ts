import { defineRead, keepAll } from './defineRead';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Regions: true;
  }
}

export const regionSuggestionsRead = defineRead({
  request: (query: { q: string; kind?: 'city' }) => route('GET /regions', { query }),
  isBrief: true,
  tags: ['Regions'],
  withoutBlocked: keepAll,
});

export const regionRead = defineRead({
  request: (id: string) => route('GET /regions/:id', { params: { id } }),
  tags: ['Regions'],
  withoutBlocked: keepAll,
});
