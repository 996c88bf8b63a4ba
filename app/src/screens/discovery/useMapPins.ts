import type { MapFilters, MapPin } from '@jiu-jitsu/domain/schemas/discovery';
import type { BlockedPerson } from '@jiu-jitsu/domain/schemas/safety';
import { useMemo } from 'react';

import { mapPinsRead, type ViewCopy } from '@/api/discovery';
import { blockPerson } from '@/api/safety';
import { boxToLoad } from '@/components/map/request';
import { MARKER_SIZE } from '@/components/map/surface';
import { useLastOnline } from '@/components/map/useLastOnline';
import type { MapCamera } from '@/components/map/useMapCamera';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay } from '@/store/outbox/overlays';

import { pinsWithout } from './pinsWithout';

const MARGIN = 0.1;
const PIN_PITCH = MARKER_SIZE + 8;
const OVERLAYS = [overlay<MapPin[], BlockedPerson>(blockPerson, (pins, { id }) => pinsWithout(pins, id))];

/** Offline, the pins on show may have been read with other filters. */
function passes({ kind, belt }: MapPin, { only, belt: belts }: MapFilters): boolean {
  if (kind === 'academy') return only !== 'athletes';
  return kind === 'cluster' || (only !== 'academies' && (!belts?.length || belts.some((each) => each === belt)));
}

/** The pins in and around the view. The last ones stay while the next load. */
export function useMapPins({ viewport, hasMoved, isMeasured }: MapCamera, filters: MapFilters) {
  const isFiltered = filters.only !== undefined || !!filters.belt?.length;
  const copy: ViewCopy = hasMoved || isFiltered ? 'latest' : 'home';
  // A box is never wider than the world, so a view of all of it has no margin.
  const pixels = viewport.width * Math.min(1 + 2 * MARGIN, 1 / (viewport.frame.right - viewport.frame.left));
  const columns = Math.max(1, Math.floor(pixels / PIN_PITCH));
  const request = useLastOnline({ ...boxToLoad(viewport, MARGIN), ...filters, columns, copy });
  const query = useRead(mapPinsRead, request, { skip: !isMeasured });
  const items = useWithQueuedWrites(query.data?.items, OVERLAYS);
  const pins = useMemo(() => items?.filter((pin) => passes(pin, filters)) ?? [], [items, filters]);
  return { query, pins, isFiltered };
}
