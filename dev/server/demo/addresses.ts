import type { Point } from '@tallyrun/contract';
import type { Database } from '@tallyrun/server/database/database';
import { streets } from '@tallyrun/server/maps/maps.tables';
import { StartupError } from '@tallyrun/server/platform/startup';
import { sql, type Column } from 'drizzle-orm';

export interface Address extends Point {
  address: string;
}

const STREETS_SERVED = 120;
/** Real maps also have whole blocks, such as "18,20", which no customer gives as an address. */
const ONE_DOOR = /^\d+[a-z]?$/i;

const offCentre = (axis: Column) =>
  sql`(${axis} - (select percentile_cont(0.5) within group (order by ${axis}) from ${streets})) ^ 2`;

/** The houses around the middle of whatever map is in use, with the most central as the base. */
export async function readAddresses(database: Database) {
  const central = await database.read(({ db }) =>
    db
      .select()
      .from(streets)
      .where(sql`json_array_length(${streets.houses}) > 0`)
      .orderBy(sql`${offCentre(streets.lat)} + ${offCentre(streets.lng)}`, streets.name)
      .limit(STREETS_SERVED)
      .execute(),
  );
  const houses = central.flatMap(({ name, houses }) =>
    houses
      .filter(({ number }) => ONE_DOOR.test(number))
      .map(({ number, lat, lng }): Address => ({ address: `${number} ${name}`, lat, lng })),
  );
  const [base] = houses;
  if (!base) throw new StartupError('The demo needs a map with house numbers. Check MAP_EXTRACT.');
  return { base, houses };
}
