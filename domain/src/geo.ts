export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The nearest point of a fixed 0.01° grid, about 1 km wide. */
export function snapToGrid({ lat, lng }: Point): Point {
  // Adding zero turns -0 into 0, which would otherwise tell the two halves of a cell apart.
  const snap = (degrees: number) => Math.round(degrees * 100) / 100 + 0;
  return { lat: snap(lat), lng: snap(lng) };
}
