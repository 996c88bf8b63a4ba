import { forgetReplies } from '@/api/readCache';
import { BLOCKS_URL } from '@/api/safety';

import { forgetSearchesFor } from '../search/recentSearches';

/** Removes a person from all that the device has stored, except from the blocked list itself. */
export function forgetPerson(id: string, name: string | null = null): Promise<void> {
  forgetSearchesFor(id, name);
  const quoted = JSON.stringify(id);
  const ownPages = `/users/${encodeURIComponent(id)}`;
  return forgetReplies(
    (address, json) => !address.startsWith(BLOCKS_URL) && (json.includes(quoted) || address.startsWith(ownPages)),
  );
}
