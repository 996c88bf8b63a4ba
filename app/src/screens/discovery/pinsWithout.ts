import type { MapPin } from '@jiu-jitsu/domain/schemas/discovery';

/**
 * Pins that were read before someone was blocked, without that person. If they are no pin of their own,
 * the device cannot tell which cluster holds them, so every cluster with athletes gives up its count.
 */
export function pinsWithout(pins: MapPin[], athleteId: string): MapPin[] {
  const others = pins.filter(({ id }) => id !== athleteId);
  if (others.length < pins.length) return others;
  return pins.map((pin) => (pin.count === pin.academyCount ? pin : { ...pin, count: undefined }));
}
