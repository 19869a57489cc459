import { Inject, Injectable, Logger } from '@nestjs/common';
import type { Point, Route, Transport } from '@tallyrun/contract';
import { Database } from '../../database/database';
import { describeFault } from '../../platform/logging';
import { APP_SETTINGS, type AppSettings } from '../../platform/surroundings';
import { CurrentMap } from '../current-map';
import { fillMatrix, roadCosts, type Matrix } from './road-matrix';
import { joinLegs, roadLegs, straightLegs } from './road-route';
import { localEngine, remoteEngine, type Engine } from './valhalla-engines';
import { ValhallaRequests } from './valhalla-requests';

/**
 * Ways and costs by road, and by straight line where there is none. Both calls can be slow and take
 * a connection of their own, so a request makes them through `offConnection`.
 */
@Injectable()
export class Roads {
  private local: { mapId: string; engine: Promise<Engine | null> } | undefined;

  constructor(
    @Inject(APP_SETTINGS) private readonly settings: AppSettings,
    private readonly database: Database,
    private readonly currentMap: CurrentMap,
  ) {}

  async route(points: Point[], transport: Transport): Promise<Route> {
    const legs = await this.byRoad(points, transport, roadLegs);
    return joinLegs(legs ?? straightLegs(points, transport));
  }

  async matrix(points: Point[], transport: Transport): Promise<Matrix> {
    const costs = await this.byRoad(points, transport, roadCosts);
    return fillMatrix(points, costs ?? [], transport);
  }

  private async byRoad<Result>(
    points: Point[],
    transport: Transport,
    work: (valhalla: ValhallaRequests, points: Point[]) => Promise<Result>,
  ): Promise<Result | null> {
    try {
      const engine = points.length > 1 ? await this.engine() : null;
      return engine && (await work(new ValhallaRequests(engine, transport), points));
    } catch (fault) {
      Logger.warn({ service: 'Valhalla', ...describeFault(fault) });
      return null;
    }
  }

  private async engine(): Promise<Engine | null> {
    if (this.settings.VALHALLA_URL) return remoteEngine(this.settings.VALHALLA_URL);
    const map = await this.database.read(({ db }) => this.currentMap.find(db));
    if (!map) return null;
    if (this.local?.mapId !== map.id)
      this.local = { mapId: map.id, engine: localEngine(map.folder) };
    return this.local.engine;
  }
}
