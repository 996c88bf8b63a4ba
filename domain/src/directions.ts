import type { Point } from './geo';

export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** The way to set out, in whole degrees clockwise from north. */
export function bearing(from: Point, to: Point): number {
  const [start = 0, end = 0, turn = 0] = [from.lat, to.lat, to.lng - from.lng].map((each) => (each * Math.PI) / 180);
  const angle = Math.atan2(
    Math.sin(turn) * Math.cos(end),
    Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(turn),
  );
  return Math.round((angle * 180) / Math.PI + 360) % 360;
}

export function compassPoint(degrees: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(degrees / 45)] ?? 'n';
}

/** A distance as it is told: to 100 m. */
export const roundKm = (km: number) => Math.round(km * 10) / 10;

/** Tenths of a kilometre are shown only for what is near. */
export const shownKm = (km: number) => (km < 10 ? roundKm(km) : Math.round(km));
