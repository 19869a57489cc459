import { METERS_PER_DEGREE, metersBetween, type Point } from '@tallyrun/contract';
import KDBush from 'kdbush';

/** Finds, among fixed points, those near another. */
export class Nearby<Item extends Point & { reach?: number }> {
  private readonly index: KDBush;

  constructor(private readonly items: Item[]) {
    this.index = new KDBush(items.length);
    for (const { lng, lat } of items) this.index.add(lng, lat);
    this.index.finish();
  }

  /** Those in the square that reaches so far from the point. */
  around({ lat, lng }: Point, meters: number): Item[] {
    const north = meters / METERS_PER_DEGREE;
    const east = north / Math.cos((lat * Math.PI) / 180);
    return this.index
      .range(lng - east, lat - north, lng + east, lat + north)
      .flatMap((position) => this.items[position] ?? []);
  }

  /** One with twice the reach counts as half as far. */
  nearest(point: Point, meters: number): Item | undefined {
    return this.around(point, meters)
      .map((item) => ({ item, distance: metersBetween(point, item) / (item.reach ?? 1) }))
      .sort((a, b) => a.distance - b.distance)[0]?.item;
  }
}
