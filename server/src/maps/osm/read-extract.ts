import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import type { LngLat } from '@tallyrun/contract';
import { OSMTransform } from 'osm-pbf-parser-node';
import { StartupError } from '../../platform/startup';
import { IdTable } from './id-table';
import type { OsmFeature, RelationMember, Tags } from './osm-feature';
import { joinRings } from './rings';

type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: RelationMember[] }
  | { type: undefined }
);

const DAMAGED = 'it is cut short, damaged, or not an .osm.pbf file';

/** The parser throws where a stream should fail, which would end the process. */
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (cause) {
      done(new Error(DAMAGED, { cause }));
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch (cause) {
      done(new Error(DAMAGED, { cause }));
    }
  }
}

/** Remembers where nodes and ways lie, for the ways and relations that follow them in a file. */
class Geometry {
  private readonly nodes = new IdTable();
  private readonly ways = new IdTable();

  featureOf(element: Element): OsmFeature | undefined {
    const { id, tags } = element;
    switch (element.type) {
      case 'node': {
        const position: LngLat = [element.lon, element.lat];
        this.nodes.add(id, position);
        return tags && { type: 'node', id, tags, position };
      }
      case 'way': {
        this.ways.add(id, element.refs);
        const line = tags ? this.lineOf(element.refs) : [];
        return tags && line.length > 1 ? { type: 'way', id, tags, line } : undefined;
      }
      case 'relation': {
        const { members } = element;
        const ways = members.filter(({ type }) => tags?.type === 'multipolygon' && type === 'way');
        const outer = this.ringsOf(ways.filter(({ role }) => role !== 'inner'));
        const inner = this.ringsOf(ways.filter(({ role }) => role === 'inner'));
        return tags && { type: 'relation', id, tags, members, outer, inner };
      }
      // The file's header.
      case undefined:
        return undefined;
    }
  }

  private lineOf(nodeIds: number[]): LngLat[] {
    return nodeIds.map((id) => this.nodes.get(id)).filter((at): at is LngLat => at.length === 2);
  }

  private ringsOf(ways: RelationMember[]): LngLat[][] {
    return joinRings(ways.map(({ ref }) => this.ways.get(ref)))
      .map((ring) => this.lineOf(ring))
      .filter((ring) => ring.length > 3);
  }
}

/** Streams the features of an `.osm.pbf` file, and tells of each further tenth that it has read. */
export async function readExtract(
  file: string,
  take: (feature: OsmFeature) => void,
  onProgress: (percent: number) => void,
): Promise<void> {
  const geometry = new Geometry();
  try {
    const { size } = await stat(file);
    const bytes = createReadStream(file);
    // A failure of either stream comes out of the loop.
    const blocks: AsyncIterable<Element[]> = pipeline(bytes, new Parser(), () => undefined);
    let told = 0;
    for await (const block of blocks) {
      for (const element of block) {
        const feature = geometry.featureOf(element);
        if (feature) take(feature);
      }
      const percent = Math.floor((bytes.bytesRead / size) * 10) * 10;
      if (percent > told) onProgress(percent);
      told = percent;
    }
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'ENOENT' ? 'there is no such file' : message;
    throw new StartupError(`Cannot read ${file}: ${reason}.`, { cause });
  }
}
