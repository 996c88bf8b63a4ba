import { boxHolds, frameOf } from '@jiu-jitsu/domain/mapFrame';
import type { MapFilters, MapPin } from '@jiu-jitsu/domain/schemas/discovery';
import type { BlockedPerson } from '@jiu-jitsu/domain/schemas/safety';
import { useMemo } from 'react';

import { blockPerson } from '@/api/safety';
import { boxToLoad } from '@/components/map/camera';
import { covers, useSavedView } from '@/components/map/savedViews';
import { MARKER_SIZE } from '@/components/map/surface';
import type { MapCamera } from '@/components/map/useMapCamera';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { useIsOnline } from '@/store/hooks';
import { overlay } from '@/store/outbox/overlays';

import { narrowPins, pinsWithout, SAVED_PINS, spreadPins } from './pins';

const MARGIN = 0.1;
const PIN_PITCH = MARKER_SIZE + 8;
const OVERLAYS = [overlay<MapPin[], BlockedPerson>(blockPerson, (pins, { id }) => pinsWithout(pins, id))];

export type FoundPins = ReturnType<typeof useMapPins>;

/** The pins in and around the view. The last ones stay while the next load. */
export function useMapPins({ viewport, isMeasured }: MapCamera, filters: MapFilters) {
  const isOnline = useIsOnline();
  // A box is never wider than the world, so a view of all of it has no margin.
  const pixels = viewport.width * Math.min(1 + 2 * MARGIN, 1 / (viewport.frame.right - viewport.frame.left));
  const wanted = {
    ...boxToLoad(viewport.frame, MARGIN),
    ...filters,
    columns: Math.max(1, Math.floor(pixels / PIN_PITCH)),
  };
  const { query, shownView } = useSavedView(SAVED_PINS, wanted, !isMeasured);
  const items = useWithQueuedWrites(query.data?.items, OVERLAYS);

  const pins = useMemo(() => {
    if (!items || !shownView) return [];
    // They are spread for the zoom that they were read at, so that they stand still until the next ones come.
    const { left, right } = frameOf(shownView);
    return spreadPins(narrowPins(items, shownView, filters), ((shownView.columns ?? 1) * PIN_PITCH) / (right - left));
  }, [items, shownView, filters]);
  const inView = useMemo(() => {
    const box = boxToLoad(viewport.frame, 0);
    return pins.filter(({ location }) => boxHolds(box, location));
  }, [pins, viewport]);

  const isUnsaved = !isOnline && !(query.currentData && shownView && covers(shownView, wanted));
  return { query, pins, inView, isUnsaved, isFiltered: filters.only !== undefined };
}
