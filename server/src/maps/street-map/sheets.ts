import { appendFileSync, mkdirSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { TILE_ZOOMS } from '@tallyrun/contract';
import type { Drawing } from './drawings';
import { nameOf, tilesTouching, type Tile } from './tile-grid';

/** A sheet is one tile of a scale's first zoom, with all that shows in it down to the last. */
export interface Sheet {
  tile: Tile;
  lastZoom: number;
  drawings: Drawing[];
}

const SCALES = [
  { firstZoom: TILE_ZOOMS.first, lastZoom: 9 },
  { firstZoom: 10, lastZoom: 12 },
  { firstZoom: 13, lastZoom: TILE_ZOOMS.last },
];
const MOST_HELD_CHARACTERS = 8_000_000;

/** Sorts drawings into sheets on disk, so that memory holds one sheet however large the map is. */
export class Sheets {
  private readonly sheets = new Map<string, Omit<Sheet, 'drawings'> & { held: string }>();
  private heldCharacters = 0;

  constructor(private readonly folder: string) {}

  add(drawing: Drawing): void {
    const entry = `,${JSON.stringify(drawing)}`;
    for (const { firstZoom, lastZoom } of SCALES) {
      if (drawing.properties.fromZoom > lastZoom) continue;
      for (const tile of tilesTouching(drawing.bbox, firstZoom)) {
        const name = nameOf(tile);
        const sheet = this.sheets.get(name) ?? { tile, lastZoom, held: '' };
        this.sheets.set(name, sheet);
        sheet.held += entry;
        this.heldCharacters += entry.length;
      }
    }
    if (this.heldCharacters > MOST_HELD_CHARACTERS) this.flush();
  }

  /** Gives each sheet in turn, and then clears the disk of them. */
  async *drain(): AsyncGenerator<Sheet> {
    this.flush();
    for (const [name, { tile, lastZoom }] of this.sheets) {
      const entries = await readFile(join(this.folder, name), 'utf8');
      yield { tile, lastZoom, drawings: JSON.parse(`[${entries.slice(1)}]`) as Drawing[] };
    }
    await rm(this.folder, { recursive: true });
  }

  private flush(): void {
    mkdirSync(this.folder, { recursive: true });
    for (const [name, sheet] of this.sheets) {
      if (sheet.held) appendFileSync(join(this.folder, name), sheet.held);
      sheet.held = '';
    }
    this.heldCharacters = 0;
  }
}
