import { forgetReplies } from '@/api/readCache';
import { blocksRead } from '@/api/safety';

import { forgetOnSavedMaps } from '../discovery/pins';
import { forgetSearchesFor } from '../search/recentSearches';

/** Removes a person from all that the device has stored, except from the blocked list itself. */
export function forgetPerson(id: string, name: string | null = null): Promise<void> {
  forgetSearchesFor(id, name);
  forgetOnSavedMaps(id);
  const quoted = JSON.stringify(id);
  const ownPages = `/users/${encodeURIComponent(id)}`;
  return forgetReplies(
    (address, json) =>
      !address.startsWith(blocksRead.request().url) && (json.includes(quoted) || address.startsWith(ownPages)),
  );
}
