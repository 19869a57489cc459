import { Inject, Injectable, Logger } from '@nestjs/common';
import type { AddressMatch, OrderFlag, Place, Point } from '@tallyrun/contract';
import type { Db } from '../../database/connection';
import { theRow } from '../../database/statements';
import type { Transaction } from '../../database/transaction';
import { describeFault } from '../../platform/logging';
import { APP_SETTINGS, type AppSettings } from '../../platform/surroundings';
import { mapInTurns } from '../../platform/turns';
import { findMapId, findStreets, listStreetNames } from '../maps.repository';
import { completeAddress, readBeginning } from './complete-address';
import { distinct, groupBy } from './grouping';
import { judgeAddress, type Verdict } from './judge-address';
import { askNominatim } from './nominatim';
import { readAddress } from './read-address';
import { StreetDirectory } from './street-directory';

const MOST_SUGGESTIONS = 8;

/** A pin, or a flag with what may have been meant. Neither, where there is nothing to search. */
export interface Located {
  pin: Point | null;
  flag: Exclude<OrderFlag, 'far_away'> | null;
  suggestion: Place | null;
}

function locatedBy({ flag, matches: [best] }: Verdict): Located {
  if (!best) return { pin: null, flag, suggestion: null };
  const { label, lat, lng } = best;
  return flag
    ? { pin: null, flag, suggestion: { label, lat, lng } }
    : { pin: { lat, lng }, flag, suggestion: null };
}

const streetsByKey = async (db: Db, keys: string[]) =>
  groupBy(keys.length > 0 ? await findStreets(db, distinct(keys)) : [], ({ key }) => key);

function logOutage(fault: unknown): undefined {
  Logger.warn({ service: 'NOMINATIM_URL', ...describeFault(fault) });
}

/** Finds typed addresses on the imported map, and at Nominatim if there is one. */
@Injectable()
export class Geocoder {
  private loaded: { mapId: string; directory: StreetDirectory } | undefined;

  constructor(@Inject(APP_SETTINGS) private readonly settings: AppSettings) {}

  /** Searches the imported map only. What is left for `locateOutside` is flagged `locating`. */
  async locateAll(db: Db, addresses: string[]): Promise<Located[]> {
    const unfound = this.settings.NOMINATIM_URL ? 'locating' : null;
    const directory = await this.directory(db);
    if (!directory) return addresses.map(() => ({ pin: null, flag: unfound, suggestion: null }));

    const readings = await mapInTurns(addresses, (address) => readAddress(address, directory));
    const keys = readings.flat().map(({ streetKey }) => streetKey);
    const streets = await streetsByKey(db, keys);
    return mapInTurns(readings, (ofOne) => {
      const located = locatedBy(judgeAddress(ofOne, streets, directory));
      return unfound && located.flag === 'not_found' ? { ...located, flag: unfound } : located;
    });
  }

  /** Asks Nominatim, and throws when it is down. The map's own suggestion outranks a vague answer. */
  async locateOutside(address: string, suggestion: Place | null = null): Promise<Located> {
    const located = locatedBy(await this.askOutside(address));
    return located.flag === 'not_found' && suggestion ? { ...located, suggestion } : located;
  }

  /** Both searches, for a request that waits for one address. */
  async locate(tx: Transaction, address: string): Promise<Located> {
    const located = theRow(await this.locateAll(tx.db, [address]));
    if (located.flag !== 'locating') return located;
    const outside = await tx.offConnection(`locate ${address}`, () =>
      this.locateOutside(address, located.suggestion).catch(logOutage),
    );
    return outside ?? { ...located, flag: 'not_found' };
  }

  async suggest(tx: Transaction, typed: string): Promise<AddressMatch[]> {
    const own = await this.suggestFromMap(tx.db, typed);
    if (own.length > 0 || !this.settings.NOMINATIM_URL) return own;
    const outside = await tx.offConnection('suggest', () =>
      this.askOutside(typed).catch(logOutage),
    );
    return outside?.matches ?? [];
  }

  private async suggestFromMap(db: Db, typed: string): Promise<AddressMatch[]> {
    const directory = await this.directory(db);
    if (!directory) return [];
    const readings = readAddress(typed, directory);
    const beginning = readBeginning(typed, directory);
    const keys = [...readings.map(({ streetKey }) => streetKey), ...beginning.streetKeys];
    const streets = await streetsByKey(db, keys);

    const { flag, matches } = judgeAddress(readings, streets, directory);
    const completions = completeAddress(beginning, streets);
    const all = flag === 'not_found' ? [...completions, ...matches] : [...matches, ...completions];
    return [...groupBy(all, ({ label }) => label).values()].slice(0, MOST_SUGGESTIONS).map(theRow);
  }

  private askOutside(typed: string): Promise<Verdict> {
    const url = this.settings.NOMINATIM_URL;
    return url ? askNominatim(url, typed) : Promise.resolve({ flag: 'not_found', matches: [] });
  }

  private async directory(db: Db): Promise<StreetDirectory | undefined> {
    const mapId = await findMapId(db);
    if (!mapId) return undefined;
    if (this.loaded?.mapId !== mapId) {
      this.loaded = { mapId, directory: new StreetDirectory(await listStreetNames(db)) };
    }
    return this.loaded.directory;
  }
}
