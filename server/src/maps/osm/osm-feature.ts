import type { LngLat } from '@tallyrun/contract';

export type Tags = Partial<Record<string, string>>;

export interface RelationMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

/** A tagged OpenStreetMap element with its geometry. Only multipolygons have rings. */
export type OsmFeature = { id: number; tags: Tags } & (
  | { type: 'node'; position: LngLat }
  | { type: 'way'; line: LngLat[] }
  | { type: 'relation'; members: RelationMember[]; outer: LngLat[][]; inner: LngLat[][] }
);
