import type { Bounds, LngLat, Point } from '@tallyrun/contract';
import { clamp } from '@/utils/clamp';

export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

interface Pixel {
  x: number;
  y: number;
}

export const ZOOM = { world: 0, town: 13, street: 16, closest: 19 };

/** The world's width at zoom 0, as MapLibre and supercluster count. */
const WORLD = 512;
/** Keeps markers clear of the edges, of the credit below and of what floats above. */
const MARGIN = { side: 32, top: 28, underCaption: 64, bottom: 36 };
const RADIANS = Math.PI / 180;

export const pointOf = ([lng, lat]: LngLat): Point => ({ lat, lng });

function project({ lat, lng }: Point, zoom: number): Pixel {
  const width = WORLD * 2 ** zoom;
  const northing = Math.asinh(Math.tan(clamp(lat, -85, 85) * RADIANS)) / (2 * Math.PI);
  return { x: (lng / 360) * width, y: -northing * width };
}

function unproject({ x, y }: Pixel, zoom: number): Point {
  const width = WORLD * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((-y / width) * 2 * Math.PI)) / RADIANS,
    lng: (x / width) * 360,
  };
}

export function shifted(point: Point, by: Pixel, zoom: number): Point {
  const { x, y } = project(point, zoom);
  return unproject({ x: x + by.x, y: y + by.y }, zoom);
}

/** Where a point shows, from the map's top left corner. */
export function pixelOf(point: Point, camera: Camera, { width, height }: Size): Pixel {
  const { x, y } = project(point, camera.zoom);
  const centre = project(camera, camera.zoom);
  return { x: x - centre.x + width / 2, y: y - centre.y + height / 2 };
}

export function boundsOf(camera: Camera, { width, height }: Size): Bounds {
  const southWest = shifted(camera, { x: -width / 2, y: height / 2 }, camera.zoom);
  const northEast = shifted(camera, { x: width / 2, y: -height / 2 }, camera.zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export const zoomShowing = (degreesAcross: number, { width }: Size) =>
  Math.log2((width * 360) / (WORLD * degreesAcross));

export const zoomedBy = (camera: Camera, steps: number): Camera => ({
  ...camera,
  zoom: clamp(camera.zoom + steps, ZOOM.world, ZOOM.closest),
});

function spanOf(values: number[]) {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  return { middle: (low + high) / 2, length: high - low };
}

/** The closest view that holds every point, and never less than a few streets. */
export function framing(
  points: Point[],
  { width, height }: Size,
  topIsCovered: boolean,
): Camera | null {
  if (points.length === 0) return null;
  const top = topIsCovered ? MARGIN.underCaption : MARGIN.top;
  const pixels = points.map((point) => project(point, 0));
  const across = spanOf(pixels.map(({ x }) => x));
  const down = spanOf(pixels.map(({ y }) => y));
  const scale = Math.min(
    Math.max(1, width - 2 * MARGIN.side) / across.length,
    Math.max(1, height - top - MARGIN.bottom) / down.length,
  );
  const zoom = clamp(Math.log2(scale), ZOOM.world, ZOOM.street);
  const middle = unproject({ x: across.middle, y: down.middle }, 0);
  return { ...shifted(middle, { x: 0, y: (MARGIN.bottom - top) / 2 }, zoom), zoom };
}
