import { metersBetween, ONLINE_WINDOW_MS, type Body, type Point } from '@tallyrun/contract';
import type { Reading } from '../device';

export const PING_EVERY_MS = 60_000;
export const SHORTEST_GAP_MS = 5000;
const PING_AFTER_METERS = 50;
// A phone at rest wanders by about this much, which should not redraw routes and distances.
const JITTER_METERS = 10;

/** A worker's readings through one shift, and what the server needs to hear of them. */
export class Trail {
  private fix: { point: Point; at: number } | null = null;
  private locationOff = false;
  private told: { at: number; point: Point | null; locationOff: boolean } | null = null;

  constructor(readonly memberId: string) {}

  take(reading: Reading): void {
    this.locationOff = reading === 'off';
    if (reading === 'off') this.fix = null;
    else if (reading !== 'on') {
      const earlier = this.fix?.point;
      const isAtRest = earlier && metersBetween(earlier, reading) < JITTER_METERS;
      this.fix = { point: isAtRest ? earlier : reading, at: Date.now() };
    }
  }

  /** Null once the source has been silent for too long to say where the worker is. */
  get position(): Point | null {
    return this.fixWithin(ONLINE_WINDOW_MS);
  }

  /** The ping that is due, if one is. It then counts as told. */
  nextPing(): Body<'ping'> | null {
    // The server dates a position by its ping, so an old one is left out and ages there.
    const point = this.fixWithin(PING_EVERY_MS);
    if (!this.isNews(point)) return null;
    const { locationOff } = this;
    this.told = { at: Date.now(), point, locationOff };
    return point ?? { locationOff };
  }

  /** Makes a ping due now. */
  retell(): void {
    this.told = null;
  }

  private isNews(point: Point | null): boolean {
    const { told } = this;
    if (told?.locationOff !== this.locationOff) return true;
    // The phone's clock can be set back.
    const waited = Math.abs(Date.now() - told.at);
    if (waited >= PING_EVERY_MS) return true;
    if (!point || !told.point) return point !== null;
    return waited >= SHORTEST_GAP_MS && metersBetween(told.point, point) >= PING_AFTER_METERS;
  }

  private fixWithin(age: number): Point | null {
    return this.fix && Date.now() - this.fix.at < age ? this.fix.point : null;
  }
}
