import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { MapPin } from '@jiu-jitsu/domain/schemas/discovery';

import { pinsCopyAddress, VIEW_COPIES } from '@/api/discovery';
import { cachedReply, cacheReply, forgetReplies } from '@/api/readCache';
import { blocksRead } from '@/api/safety';

import { pinsWithout } from '../discovery/pinsWithout';
import { forgetSearchesFor } from '../search/recentSearches';

/** Removes a person from all that the device has stored, except from the blocked list itself. */
export function forgetPerson(id: string, name: string | null = null): Promise<void> {
  forgetSearchesFor(id, name);
  for (const address of VIEW_COPIES.map(pinsCopyAddress)) {
    const copy = cachedReply<Page<MapPin>>(address);
    if (copy) cacheReply(address, { ...copy, items: pinsWithout(copy.items, id) });
  }
  const quoted = JSON.stringify(id);
  const ownPages = `/users/${encodeURIComponent(id)}`;
  return forgetReplies(
    (address, json) =>
      !address.startsWith(blocksRead.request().url) && (json.includes(quoted) || address.startsWith(ownPages)),
  );
}
