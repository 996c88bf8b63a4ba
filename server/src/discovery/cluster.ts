import type { Point } from '@jiu-jitsu/domain/geo';
import { flatten, type Box } from '@jiu-jitsu/domain/mapFrame';
import type { MapPin } from '@jiu-jitsu/domain/schemas/discovery';

/** One or more athletes or academies, at their mean position. */
export interface Dot {
  location: Point;
  bounds: Box;
  athletes: number;
  academies: number;
  /** Who or what it is, if it is a single one and has been looked up. */
  pin?: MapPin;
}

export const sizeOf = ({ athletes, academies }: Dot) => athletes + academies;

export function dotOf(pin: MapPin): Dot {
  const { location, kind } = pin;
  return {
    location,
    bounds: { west: location.lng, south: location.lat, east: location.lng, north: location.lat },
    athletes: Number(kind === 'athlete'),
    academies: Number(kind === 'academy'),
    pin,
  };
}

/** The larger dot stays where it is, so that no two pins drift together. */
function absorb(large: Dot, small: Dot): Dot {
  const turn = 360 * Math.round((large.location.lng - small.location.lng) / 360);
  return {
    location: large.location,
    bounds: {
      west: Math.min(large.bounds.west, small.bounds.west + turn),
      south: Math.min(large.bounds.south, small.bounds.south),
      east: Math.max(large.bounds.east, small.bounds.east + turn),
      north: Math.max(large.bounds.north, small.bounds.north),
    },
    athletes: large.athletes + small.athletes,
    academies: large.academies + small.academies,
  };
}

/** Joins dots, the largest first, until all are at least `spacing` apart on the Mercator square. */
export function cluster(dots: Dot[], spacing: number): Dot[] {
  const ordered = [...dots].sort(
    (a, b) => sizeOf(b) - sizeOf(a) || b.location.lat - a.location.lat || a.location.lng - b.location.lng,
  );
  const placed: { x: number; y: number; dot: Dot }[] = [];
  for (const dot of ordered) {
    const { x, y } = flatten(dot.location);
    const near = placed.find((other) => {
      const across = other.x - x - Math.round(other.x - x);
      return across ** 2 + (other.y - y) ** 2 <= spacing ** 2;
    });
    if (near) near.dot = absorb(near.dot, dot);
    else placed.push({ x, y, dot });
  }
  return placed.map(({ dot }) => dot);
}

export function presentDot(dot: Dot): MapPin {
  if (dot.pin) return dot.pin;
  const { location, bounds } = dot;
  // To about 10 cm, and outwards, so that the bounds still hold all that they did.
  const rounded = (degrees: number, round = Math.round) => round(degrees * 1e6) / 1e6;
  const wrapped = (lng: number) => (Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng);
  return {
    kind: 'cluster',
    location: { lat: rounded(location.lat), lng: rounded(location.lng) },
    count: sizeOf(dot),
    academyCount: dot.academies,
    bounds: {
      west: rounded(wrapped(bounds.west), Math.floor),
      south: rounded(bounds.south, Math.floor),
      east: rounded(wrapped(bounds.east), Math.ceil),
      north: rounded(bounds.north, Math.ceil),
    },
  };
}
