import polyline from '@googlemaps/polyline-codec';
import type { Point, Route, Transport } from '@tallyrun/contract';
import { FARTHEST_FROM_A_ROAD_METERS } from './valhalla-config';
import type { Engine } from './valhalla-engines';

const SHAPE_DECIMALS = 6;
const COSTINGS: Record<Transport, string> = {
  foot: 'pedestrian',
  scooter: 'motor_scooter',
  car: 'auto',
  van: 'auto',
  taxi: 'taxi',
};

export type Cost = Pick<Route, 'meters' | 'seconds'>;

interface Answers {
  route: { trip: { legs: { shape: string; summary: { length: number; time: number } }[] } };
  locate: { edges: unknown[] | null }[];
  matrix: { sources_to_targets: { distance: number | null; time: number | null }[][] };
}

const locationsOf = (points: Point[]) =>
  points.map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: FARTHEST_FROM_A_ROAD_METERS }));

const costOf = (kilometres: number, seconds: number): Cost => ({
  meters: Math.round(kilometres * 1000),
  seconds: Math.round(seconds),
});

/** Valhalla's requests and answers for one transport, in our terms. */
export class ValhallaRequests {
  constructor(
    readonly engine: Engine,
    readonly transport: Transport,
  ) {}

  /** Undefined if any of the legs has no path. */
  async legs(points: Point[]): Promise<Route[] | undefined> {
    const answer = await this.ask('route', {
      locations: locationsOf(points),
      directions_type: 'none',
    });
    return answer?.trip.legs.map(({ shape, summary }) => ({
      ...costOf(summary.length, summary.time),
      line: polyline.decode(shape, SHAPE_DECIMALS).map(([lat, lng]) => [lng, lat]),
      approximate: false,
    }));
  }

  async nearRoads<Stop extends Point>(points: Stop[]): Promise<Stop[]> {
    const answer = await this.ask('locate', { locations: locationsOf(points) });
    return points.filter((_, index) => answer?.[index]?.edges?.length);
  }

  async costs(sources: Point[], targets: Point[]): Promise<(Cost | null)[][]> {
    const answer = await this.ask('matrix', {
      sources: locationsOf(sources),
      targets: locationsOf(targets),
    });
    return (answer?.sources_to_targets ?? []).map((row) =>
      row.map(({ distance, time }) =>
        distance === null || time === null ? null : costOf(distance, time),
      ),
    );
  }

  private ask<Action extends keyof Answers>(action: Action, request: object) {
    const costing = COSTINGS[this.transport];
    return this.engine.ask(action, { ...request, costing }) as Promise<Answers[Action] | null>;
  }
}
