import { isUnfinished, pinOf, type Point, type RunStop, type Transport } from '@tallyrun/contract';
import { getCompany } from '../companies/companies.repository';
import { listMemberCards } from '../members/member-cards.repository';
import type { Actor } from '../platform/actor';

export interface Departure {
  /** Without one, the run starts at its first stop. */
  start: Point | null;
  transport: Transport;
}

/** A stop on the map, or with no id the start. */
type Waypoint = Point & { id?: string };

/** A worker on shift sets out from where they are. Anyone else drives from the base. */
export async function departureOf(
  { db, company, now }: Actor,
  workerId: string | null,
): Promise<Departure> {
  const { base } = await getCompany(db, company.id, 'owner');
  const [worker] = workerId ? await listMemberCards(db, now, { id: workerId }) : [];
  if (!worker?.shift) return { start: base, transport: 'car' };
  return { start: worker.lastLocation ?? base, transport: worker.shift.transport };
}

/** What is left to drive. */
export const pathFrom = (start: Point | null, stops: RunStop[]): Waypoint[] =>
  [{ ...start, id: undefined }, ...stops.filter(isUnfinished)].flatMap((place) => {
    const pin = pinOf(place);
    return pin ? { ...pin, id: place.id } : [];
  });

export const stopIdsOf = (path: Waypoint[]) => path.flatMap(({ id }) => id ?? []);
