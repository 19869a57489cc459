import type { Disk } from 'flydrive';
import type { Settings } from './settings';

export abstract class Clock {
  abstract now(): Date;
}

export abstract class Mailer {
  abstract send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export abstract class SmsSender {
  abstract send(message: { to: string; text: string }): Promise<void>;
}

export type AppSettings = Pick<
  Settings,
  'DATABASE_URL' | 'DATA_DIR' | 'NOMINATIM_URL' | 'VALHALLA_URL' | 'MAP_STYLE_URL' | 'TRUST_PROXY'
>;
export const APP_SETTINGS = Symbol('AppSettings');

/** Everything outside the server. Each entry point hands in its own. */
export interface Surroundings {
  settings: AppSettings;
  clock: Clock;
  mailer: Mailer;
  sms: SmsSender | null;
  storage: Disk;
  /** Where warnings and errors go, as JSON lines. */
  log: { write(line: string): void };
  webAppDir?: string;
}

export const systemClock: Clock = { now: () => new Date() };
