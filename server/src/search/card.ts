import type { Belt } from '@jiu-jitsu/domain/belts';

import type { SummaryRow } from '../athletes/summary';

/** Only a name heaped with accents is longer. It would not fit an index row, so its card leaves it out. */
const MAX_NAME_LENGTH = 200;

/** What a result shows, as an entry keeps it: a page is then read from one stretch of the index, and nothing else. */
export function writeCard({ displayName, belt, stripes, photoId }: SummaryRow): string {
  return [displayName.length > MAX_NAME_LENGTH ? '' : displayName, belt, stripes, photoId].join('\t');
}

export function readCard(card: string, id: string, cityId: string): SummaryRow {
  const [displayName = '', belt, stripes, photoId] = card.split('\t');
  return { id, displayName, belt: belt as Belt, stripes: Number(stripes), photoId: photoId || null, cityId };
}
