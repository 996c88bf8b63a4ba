import { flatten, unflatten, type FlatPoint } from '@jiu-jitsu/domain/mapFrame';
import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { MapFilters, MapPin } from '@jiu-jitsu/domain/schemas/discovery';

import { mapPinsRead, PIN_COPIES } from '@/api/discovery';
import { rewriteReplies } from '@/api/readCache';
import { filtersKey, type SavedViews } from '@/components/map/savedViews';

export const SAVED_PINS: SavedViews<Page<MapPin>> = { name: 'pins', read: mapPinsRead };

/** Pixels between the middles of two pins whose faces just touch. */
const CLEARANCE = 36;
/** Where a pin may stand, in pixels from its place, the nearest first. */
const NUDGES = [0, 20, 38, 56].flatMap((radius) =>
  Array.from({ length: radius ? 12 : 1 }, (_, hour) => ({
    x: radius * Math.cos((hour * Math.PI) / 6),
    y: -radius * Math.sin((hour * Math.PI) / 6),
  })),
);

export const isOfAcademies = ({ kind, count, academyCount }: MapPin) =>
  kind === 'academy' || (count !== undefined && count === academyCount);

/**
 * Pins that were read before someone was blocked, without that person. If they are no pin of their own,
 * the device cannot tell which cluster holds them, so every cluster with athletes gives up its count.
 */
export function pinsWithout(pins: MapPin[], athleteId: string): MapPin[] {
  const others = pins.filter(({ id }) => id !== athleteId);
  if (others.length < pins.length) return others;
  return pins.map((pin) => (pin.count === pin.academyCount ? pin : { ...pin, count: undefined }));
}

/** Covers every copy, since one that arrived just as the map moved on or closed is on no list of views. */
export function forgetOnSavedMaps(athleteId: string): void {
  rewriteReplies<Page<MapPin>>(PIN_COPIES, (page) => ({ ...page, items: pinsWithout(page.items, athleteId) }));
}

/** Pins that were read with other filters. A cluster keeps its count only where the device can work it out. */
export function narrowPins(pins: MapPin[], readWith: MapFilters, wanted: MapFilters): MapPin[] {
  if (filtersKey(readWith) === filtersKey(wanted)) return pins;
  const { only, belt: belts } = wanted;
  return pins.flatMap((pin): MapPin[] => {
    const { kind, belt, count, academyCount = 0 } = pin;
    if (isOfAcademies(pin)) return only === 'athletes' ? [] : [pin];
    if (only === 'academies') return academyCount > 0 ? [{ ...pin, count: academyCount }] : [];
    if (kind === 'athlete') return !belts?.length || belts.some((each) => each === belt) ? [pin] : [];
    const isKnown = count !== undefined && !readWith.only && !belts?.length;
    return [{ ...pin, count: isKnown ? count - academyCount : undefined, academyCount: 0 }];
  });
}

/** Moves pins that would hide each other to the nearest free spot. Academies are placed first. */
export function spreadPins(pins: MapPin[], worldSize: number): MapPin[] {
  const taken: FlatPoint[] = [];
  const isFree = ({ x, y }: FlatPoint) =>
    taken.every((other) => Math.hypot(other.x - x, other.y - y) * worldSize >= CLEARANCE);
  return [...pins.filter(isOfAcademies), ...pins.filter((pin) => !isOfAcademies(pin))].map((pin) => {
    const own = flatten(pin.location);
    const spotAt = ({ x, y }: FlatPoint) => ({ x: own.x + x / worldSize, y: own.y + y / worldSize });
    const nudge = NUDGES.find((each) => isFree(spotAt(each)));
    taken.push(nudge ? spotAt(nudge) : own);
    return nudge && nudge !== NUDGES[0] ? { ...pin, location: unflatten(spotAt(nudge)) } : pin;
  });
}
