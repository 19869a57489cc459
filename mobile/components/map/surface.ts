import type { Point, Route } from '@tallyrun/contract';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Camera, Size } from './camera';

export interface MapMarker {
  id: string;
  point: Point;
  /** What a screen reader says. */
  name: string;
  /** A few characters, like a stop's number or initials. */
  label?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** A screen's marker, or one that the map adds itself. */
export interface PlacedMarker extends Omit<MapMarker, 'tone'> {
  tone?: Tone | 'here' | 'cluster';
  onDrag?: (to: Point) => void;
}

export type MapRoute = Pick<Route, 'line' | 'approximate'>;

export const ROUTE_STROKE = { width: 5, dashes: [8, 8] };

/** A surface only draws. `StreetMap` decides what shows and where the camera looks. */
export interface SurfaceProps {
  size: Size;
  camera: Camera;
  /** The user put the camera there, so the surface shows it already. */
  panned: boolean;
  /** It sits in a page that scrolls. */
  embedded: boolean;
  markers: PlacedMarker[];
  route?: MapRoute;
  onPan: (to: Camera) => void;
  onTap?: (point: Point) => void;
}
