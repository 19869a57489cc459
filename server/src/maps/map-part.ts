import type { OsmFeature } from './osm/osm-feature';

/** Something that an import builds into the map's folder. All parts share one read of the files. */
export interface MapPart {
  add(feature: OsmFeature): void;
  /** Writes what it gathered, and gives a line that says what that was. */
  finish(folder: string): Promise<string>;
}
