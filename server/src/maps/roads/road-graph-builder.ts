import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { StartupError } from '../../platform/startup';
import type { MapPart } from '../map-part';
import type { OsmFeature } from '../osm/osm-feature';
import { roadsFolder, valhallaConfig } from './valhalla-config';
import { loadValhalla } from './valhalla-engines';

/** The package's command as npm installed it, found without relying on the caller's PATH. */
const valhallaCommand = () =>
  createRequire(import.meta.url)
    .resolve.paths('@valhallajs/valhallajs')
    ?.map((modules) => join(modules, '.bin', 'valhalla'))
    .find(existsSync) ?? 'valhalla';

/** Has Valhalla build its graph, which it does from the files themselves. */
export class RoadGraphBuilder implements MapPart {
  private roads = 0;

  constructor(private readonly files: string[]) {}

  add({ type, tags }: OsmFeature): void {
    if (type === 'way' && tags.highway) this.roads++;
  }

  async finish(folder: string): Promise<string> {
    if (this.roads === 0) return 'No road graph: there are no roads.';
    if (!(await loadValhalla())) {
      return 'No road graph: Valhalla has no build for this system. Set VALHALLA_URL.';
    }
    const config = join(folder, 'valhalla.json');
    await mkdir(roadsFolder(folder));
    await writeFile(config, JSON.stringify(valhallaConfig(folder)));

    const command = [valhallaCommand(), 'build_tiles', '-c', config, ...this.files];
    try {
      await promisify(execFile)(process.execPath, command, { maxBuffer: Infinity });
      // The command reports success when its builder was killed, but the work files are then left.
      const left = await readdir(roadsFolder(folder));
      if (left.some((name) => name.endsWith('.bin'))) throw new Error('it stopped halfway');
    } catch (cause) {
      const reason = (cause as Error).message.trim().split('\n').at(-1);
      throw new StartupError(`Cannot build the road graph: ${reason}.`, { cause });
    }
    return `Road graph: ${this.roads} roads and paths.`;
  }
}
