import { existsSync } from 'node:fs';
import { askService } from '../ask-service';
import { roadsFolder, valhallaConfig } from './valhalla-config';

const PATIENCE = { route: 8_000, locate: 8_000, matrix: 30_000 };
const PATHS = { route: 'route', locate: 'locate', matrix: 'sources_to_targets' };

/** Valhalla, in this process or at an address. */
export interface Engine {
  /** How many sources, and how many targets, one matrix request may have. */
  matrixSide: number;
  /** Gives null where Valhalla finds no road or no path, and throws when it is down. */
  ask(action: keyof typeof PATHS, request: object): Promise<unknown>;
}

/** Null on the systems that the package has no build for. */
export const loadValhalla = () => import('@valhallajs/valhallajs').catch(() => null);

export async function localEngine(mapFolder: string): Promise<Engine | null> {
  const valhalla = existsSync(roadsFolder(mapFolder)) && (await loadValhalla());
  if (!valhalla) return null;
  const actor = new valhalla.Actor(valhallaConfig(mapFolder));
  let lastMatrix: Promise<unknown> = Promise.resolve();
  return {
    matrixSide: 500,
    ask(action, request) {
      const ask = () => actor[action](request).catch(() => null);
      // A matrix holds one of Node's four worker threads for seconds, so matrices take turns.
      return action === 'matrix' ? (lastMatrix = lastMatrix.then(ask)) : ask();
    },
  };
}

export const remoteEngine = (serviceUrl: string): Engine => ({
  // Within the limits that Valhalla's service comes with.
  matrixSide: 50,
  async ask(action, request) {
    const response = await askService(serviceUrl, PATHS[action], PATIENCE[action], request);
    if (response.status === 400) return null;
    if (!response.ok) throw new Error(`Valhalla answered ${response.status}.`);
    return response.json();
  },
});
