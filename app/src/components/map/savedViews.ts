import { frameOf, middleOf, unflatten, boxHolds } from '@jiu-jitsu/domain/mapFrame';
import type { MapFilters, MapQuery } from '@jiu-jitsu/domain/schemas/discovery';
import { useEffect, useMemo, useState } from 'react';

import type { Read } from '@/api/defineRead';
import { cachedReply, cacheReply, forgetReplies } from '@/api/readCache';
import { useRead } from '@/hooks/useRead';
import { useIsOnline } from '@/store/hooks';

import { areaOf, overlap } from './camera';

/** The views of one read whose replies the device keeps. Panning would otherwise push all else out of its cache. */
export interface SavedViews<Reply> {
  name: string;
  read: Read<MapQuery, Reply>;
}

const VIEWS_KEPT = 8;
/** A view with up to this many times the area of another still shows it in enough detail. */
const COARSEST = 20;

export const filtersKey = ({ only, belt = [] }: MapFilters) => (only ? `${only} ${belt}` : '');

/** The newest first. */
const listed = <Reply>({ name }: SavedViews<Reply>) => cachedReply<MapQuery[]>(`views ${name}`) ?? [];
const addressOf = <Reply>({ read }: SavedViews<Reply>, view: MapQuery) => read.cacheAs?.(view) ?? '';

/** Whether `saved` has all that `wanted` asks for, where the two overlap. */
const hasAllOf = (saved: MapQuery, wanted: MapQuery) => !saved.only || filtersKey(saved) === filtersKey(wanted);
const isDetailedEnough = (saved: MapQuery, wanted: MapQuery) =>
  areaOf(frameOf(saved)) <= COARSEST * areaOf(frameOf(wanted));
const sharedArea = (one: MapQuery, other: MapQuery) => areaOf(overlap(frameOf(one), frameOf(other)));

/** Whether `saved` shows nearly all of `wanted`. The rest is the margin that is loaded around a view. */
export const covers = (saved: MapQuery, wanted: MapQuery) =>
  hasAllOf(saved, wanted) &&
  isDetailedEnough(saved, wanted) &&
  sharedArea(wanted, saved) >= 0.75 * areaOf(frameOf(wanted));

/** When the list is full, a view of a place that a newer one also shows goes first, so that several cities stay. */
function remember<Reply>(saved: SavedViews<Reply>, view: MapQuery): void {
  const views = [view, ...listed(saved).filter((each) => addressOf(saved, each) !== addressOf(saved, view))];
  if (views.length > VIEWS_KEPT) {
    const isRepeated = views.map((older, at) =>
      views
        .slice(0, at)
        .some(
          (newer) =>
            hasAllOf(newer, older) &&
            isDetailedEnough(newer, older) &&
            boxHolds(newer, unflatten(middleOf(frameOf(older)))),
        ),
    );
    // With none repeated the index is -1, which drops the oldest.
    const [dropped = view] = views.splice(isRepeated.lastIndexOf(true), 1);
    void forgetReplies((address) => address === addressOf(saved, dropped));
  }
  cacheReply(`views ${saved.name}`, views);
}

/** The saved view that is most like `wanted`, in place and in zoom. Of two alike, one with the same filters wins. */
function closestTo<Reply>(saved: SavedViews<Reply>, wanted: MapQuery): MapQuery | undefined {
  function likeness(view: MapQuery): number {
    const shared = hasAllOf(view, wanted) ? sharedArea(wanted, view) : 0;
    return (shared / (areaOf(frameOf(view)) + areaOf(frameOf(wanted)) - shared)) * (view.only ? 1.2 : 1);
  }
  return listed(saved)
    .filter((view) => likeness(view) > 0)
    .sort((a, b) => likeness(b) - likeness(a))
    .find((view) => cachedReply(addressOf(saved, view)) !== undefined);
}

/** Reads `wanted`, or offline the closest saved view. `shownView` is the view that `query.data` is of. */
export function useSavedView<Reply>(saved: SavedViews<Reply>, wanted: MapQuery, skip = false) {
  const isOnline = useIsOnline();
  const wantedJson = JSON.stringify(wanted);
  const asked = useMemo(() => {
    const view = JSON.parse(wantedJson) as MapQuery;
    return (!isOnline && closestTo(saved, view)) || view;
  }, [isOnline, saved, wantedJson]);
  const query = useRead(saved.read, asked, { skip });
  const hasReply = query.currentData !== undefined;

  const [lastShown, setLastShown] = useState<MapQuery>();
  useEffect(() => {
    if (hasReply) remember(saved, asked);
  }, [saved, asked, hasReply]);
  if (hasReply && lastShown !== asked) setLastShown(asked);
  return { query, shownView: lastShown };
}
