import { inBatches, type Point, type Transport } from '@tallyrun/contract';
import { estimateLeg } from './estimates';
import type { Cost, ValhallaRequests } from './valhalla-requests';

/** From each point (row) to each point (column). Every cell is filled. */
export interface Matrix {
  seconds: number[][];
  meters: number[][];
  /** True where a straight line stands in for any cell. */
  approximate: boolean;
}

type RoadCosts = (Cost | null | undefined)[][];

/** One point off the map fails a whole request, so those are left out first. */
export async function roadCosts(valhalla: ValhallaRequests, points: Point[]): Promise<RoadCosts> {
  const stops = points.map(({ lat, lng }, index) => ({
    lat,
    lng,
    index,
    row: [] as RoadCosts[number],
  }));
  const blocks = inBatches(await valhalla.nearRoads(stops), valhalla.engine.matrixSide);
  for (const sources of blocks) {
    for (const targets of blocks) {
      const costs = await valhalla.costs(sources, targets);
      for (const [source, { row }] of sources.entries()) {
        for (const [target, { index }] of targets.entries()) row[index] = costs[source]?.[target];
      }
    }
  }
  return stops.map(({ row }) => row);
}

export function fillMatrix(points: Point[], known: RoadCosts, transport: Transport): Matrix {
  const cells = points.map((from, row) =>
    points.map((to, column) =>
      row === column
        ? { meters: 0, seconds: 0 }
        : (known[row]?.[column] ?? estimateLeg(from, to, transport)),
    ),
  );
  return {
    seconds: cells.map((row) => row.map(({ seconds }) => seconds)),
    meters: cells.map((row) => row.map(({ meters }) => meters)),
    approximate: cells.some((row) => row.some((cell) => 'approximate' in cell)),
  };
}
