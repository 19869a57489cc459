import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

export type Tags = Record<string, string>;

interface Element {
  id: number;
  tags?: Tags;
}

/** Each list is in the order of its ids, as readers expect. */
export interface Extract {
  nodes: (Element & { lat: number; lng: number })[];
  ways?: (Element & { nodes: number[] })[];
  relations?: (Element & { ways: { id: number; role: string }[] })[];
}

type Write = (pbf: PbfWriter) => void;
type IndexOf = (text: string) => number;

const UNITS_PER_DEGREE = 1e7;
const WAY_MEMBER = 1;

function encode(write: Write): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const nest = (pbf: PbfWriter, field: number, write: Write) =>
  pbf.writeMessage(field, () => write(pbf), null);

function writeDeltas(pbf: PbfWriter, field: number, values: number[]) {
  const deltas = values.map((value, index) => value - (values[index - 1] ?? 0));
  pbf.writePackedSVarint(field, deltas);
}

function block(type: 'OSMHeader' | 'OSMData', write: Write): Buffer {
  const content = encode(write);
  const blob = encode((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encode((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function dataBlock(writeGroup: (pbf: PbfWriter, indexOf: IndexOf) => void): Buffer {
  const strings = new Map([['', 0]]);
  const indexOf: IndexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = encode((pbf) => writeGroup(pbf, indexOf));
  return block('OSMData', (pbf) => {
    nest(pbf, 1, () => strings.forEach((_, text) => pbf.writeStringField(1, text)));
    pbf.writeBytesField(2, group);
  });
}

function writeElement(pbf: PbfWriter, { id, tags = {} }: Element, indexOf: IndexOf) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
  pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
}

/** The bytes of an `.osm.pbf`. Field numbers are from wiki.openstreetmap.org/wiki/PBF_Format. */
export function osmFile({ nodes, ways = [], relations = [] }: Extract): Buffer {
  const column = (key: 'id' | 'lat' | 'lng', scale = 1) =>
    nodes.map((node) => Math.round(node[key] * scale));
  return Buffer.concat([
    block('OSMHeader', (pbf) => {
      for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) pbf.writeStringField(4, feature);
    }),
    dataBlock((pbf, indexOf) =>
      nest(pbf, 2, () => {
        writeDeltas(pbf, 1, column('id'));
        writeDeltas(pbf, 8, column('lat', UNITS_PER_DEGREE));
        writeDeltas(pbf, 9, column('lng', UNITS_PER_DEGREE));
        const tags = nodes.flatMap((node) => [...Object.entries(node.tags ?? {}).flat(), '']);
        pbf.writePackedVarint(10, tags.map(indexOf));
      }),
    ),
    dataBlock((pbf, indexOf) => {
      for (const way of ways)
        nest(pbf, 3, () => {
          writeElement(pbf, way, indexOf);
          writeDeltas(pbf, 8, way.nodes);
        });
    }),
    dataBlock((pbf, indexOf) => {
      for (const relation of relations)
        nest(pbf, 4, () => {
          const ids = relation.ways.map(({ id }) => id);
          const roles = relation.ways.map(({ role }) => indexOf(role));
          writeElement(pbf, relation, indexOf);
          pbf.writePackedVarint(8, roles);
          writeDeltas(pbf, 9, ids);
          pbf.writePackedVarint(10, Array<number>(ids.length).fill(WAY_MEMBER));
        });
    }),
  ]);
}
