import { randomUUID } from 'node:crypto';
import { MINUTE } from '@tallyrun/server/platform/durations';
import type { DateTime } from 'luxon';
import { OWNER_LOGIN } from '../../test-logins';
import { fork, whole, type Chance } from '../../town/chance';
import { accountOf } from '../accounts';
import { CAST, COMPANY, fictionalPhone, PLOT, SPARE_CAR, type Part } from '../cast';
import { surveyMarket, type Market } from '../market';
import type { Person, Stage } from '../person';
import { drawCard } from '../pictures/papers';
import { drawParcel } from '../pictures/parcel';

export interface Worker extends Part {
  person: Person;
  id: string;
  vehicle: { id: string; odometer: number } | null;
  /** A few proof photos, used again and again: drawing one for each order would take minutes. */
  photoKeys: string[];
}

interface Office {
  owner: Person;
  inviteCode: string;
  market: Market;
  /** The moment at which the demo opens, in the company's timezone. */
  now: DateTime;
}

export interface Firm extends Office {
  workers: Worker[];
}

/** The change that each worker keeps through every hand-off. */
export const FLOAT = 20;
const COST_PER_KM = { scooter: 0.05, car: 0.12, van: 0.18, taxi: 0.14 };

export const dateOf = (time: DateTime) => time.toFormat('yyyy-MM-dd');

type Wheels = Pick<Part, 'transport' | 'plate'> & { handle?: string };

async function buyVehicle({ owner, now }: Office, part: Wheels, chance: Chance, at: number) {
  const { transport: type, plate, handle } = part;
  if (type === 'foot' || !plate) return null;
  const mileage = whole(chance, 8000, type === 'scooter' ? 15_000 : 90_000);
  const daysToService = handle === PLOT.serviceDue ? 4 : whole(chance, 50, 200);
  const body = {
    type,
    plate,
    mileage,
    costPerKm: COST_PER_KM[type],
    garage: 'Millside Motors',
    insuranceUntil: dateOf(now.plus({ days: whole(chance, 60, 330) })),
    nextServiceAt: dateOf(now.plus({ days: daysToService })),
    nextServiceKm: Math.ceil(mileage / 5000) * 5000 + 5000,
  };
  return owner.call('saveVehicle', { params: { id: randomUUID() }, body }, at);
}

async function fileDocument({ now }: Office, worker: Worker, chance: Chance, at: number) {
  const { person, id, handle, name, transport } = worker;
  const expiry = now.plus({ days: handle === PLOT.licenceExpires ? 11 : whole(chance, 200, 2500) });
  const [kind, title] =
    transport === 'foot' ? ['identity', 'Identity card'] : ['licence', 'Driving licence'];
  const fileKey = await person.upload(await drawCard(title, name, expiry), at, {
    kind: 'document',
  });
  const body = { kind, fileKey, expiresAt: dateOf(expiry) };
  await person.call('addDocument', { params: { id }, body }, at);
}

async function hire(stage: Stage, office: Office, part: Part, chance: Chance, at: number) {
  const { owner, inviteCode } = office;
  const person = await accountOf(stage, part.handle);
  const { member } = await person.call(
    'joinCompany',
    { body: { inviteCode, name: part.name } },
    at,
  );
  const { id } = member;
  const limits = part.run ? { maxActiveOrders: 12, cashLimit: 600 } : { cashLimit: 400 };
  const rights = { canClaim: true, canHandleCash: true, ...limits };
  await owner.call('updateMember', { params: { id }, body: rights }, at);
  await owner.call('transferCash', { body: { kind: 'float', amount: FLOAT, memberId: id } }, at);
  await person.call(
    'updateProfile',
    { body: { phone: fictionalPhone(11 + CAST.indexOf(part)) } },
    at,
  );

  const photos = await Promise.all([drawParcel(chance), drawParcel(chance), drawParcel(chance)]);
  const photoKeys = await Promise.all(photos.map((photo) => person.upload(photo, at)));
  const worker = {
    ...part,
    person,
    id,
    photoKeys,
    vehicle: await buyVehicle(office, part, chance, at),
  };
  await fileDocument(office, worker, chance, at);
  return worker;
}

/** Makes the company, its team and its fleet, as they were at the time `at`. */
export async function foundFirm(
  stage: Stage,
  now: DateTime,
  chance: Chance,
  at: number,
): Promise<Firm> {
  const market = await surveyMarket(stage);
  const owner = await accountOf(stage, OWNER_LOGIN.handle);
  const body = { ...COMPANY, timezone: now.zone.name, ownerName: OWNER_LOGIN.name };
  const { company } = await owner.call('createCompany', { body }, at);
  await owner.call('updateCompany', { body: { base: market.base, dailyGoal: 250 } }, at);
  await owner.call('updateProfile', { body: { phone: fictionalPhone(10) } }, at);
  await owner.call(
    'transferCash',
    { body: { kind: 'deposit', amount: 500, note: 'Opening cash' } },
    at,
  );

  const office = { owner, market, now, inviteCode: company.inviteCode ?? '' };
  await buyVehicle(office, SPARE_CAR, chance, at);
  const hires = CAST.map((part, index) =>
    hire(stage, office, part, fork(chance), at + (index + 1) * 5 * MINUTE),
  );
  return { ...office, workers: await Promise.all(hires) };
}
