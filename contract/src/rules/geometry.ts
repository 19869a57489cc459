export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
/** Of latitude anywhere, and of longitude on the equator. */
export const METERS_PER_DEGREE = 111_195;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The distance as the crow flies. */
export function metersBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The pin of a record that may have none. */
export function pinOf({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
