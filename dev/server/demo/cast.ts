import type { Transport } from '@tallyrun/contract';
import { COURIER_LOGIN } from '../test-logins';

export const COMPANY = {
  id: 'de300000-0000-4000-8000-000000000001',
  name: 'Swift Couriers',
  currency: 'EUR',
};

export interface Part {
  /** What comes before `@example.com`. */
  handle: string;
  name: string;
  transport: Transport;
  plate?: string;
  /** The run that they are given each day. The others claim from the pool, or drive a taxi. */
  run?: string;
  /** Deliveries or fares on an average day. */
  jobs: number;
}

export const CAST: Part[] = [
  { ...COURIER_LOGIN, transport: 'car', plate: 'WZ24 KLM', run: 'Town round', jobs: 8 },
  { handle: 'marco', name: 'Marco Bellini', transport: 'scooter', plate: 'WZ23 RTV', jobs: 6 },
  {
    handle: 'tom',
    name: 'Tom Okafor',
    transport: 'van',
    plate: 'WZ21 HGD',
    run: 'Shops and cafés',
    jobs: 10,
  },
  { handle: 'priya', name: 'Priya Nair', transport: 'scooter', plate: 'WZ25 BNE', jobs: 5 },
  {
    handle: 'jonas',
    name: 'Jonas Weber',
    transport: 'car',
    plate: 'WZ22 PXA',
    run: 'Home deliveries',
    jobs: 7,
  },
  { handle: 'mei', name: 'Mei Tanaka', transport: 'foot', jobs: 4 },
  { handle: 'samir', name: 'Samir Haddad', transport: 'taxi', plate: 'WZ24 TXC', jobs: 7 },
  {
    handle: 'lucia',
    name: 'Lucía Ferrer',
    transport: 'van',
    plate: 'WZ23 DWS',
    run: 'Standing orders',
    jobs: 8,
  },
  { handle: 'finn', name: 'Finn Gallagher', transport: 'foot', jobs: 3 },
  { handle: 'grace', name: 'Grace Mensah', transport: 'taxi', plate: 'WZ25 TXF', jobs: 6 },
];

/** For a user who joins the team. */
export const SPARE_CAR = { transport: 'car', plate: 'WZ20 FLS' } as const;

export const NEWCOMER = { handle: 'noah', name: 'Noah Lindqvist' };

/** Whose turn it is to need the owner today. */
export const PLOT = { handsOff: 'marco', serviceDue: 'tom', licenceExpires: 'priya' };

/** From the range that Ofcom keeps for drama. */
export const fictionalPhone = (index: number) => `+44 7700 900${String(index).padStart(3, '0')}`;

/** How many orders are kept waiting in the pool. */
export const POOL_SIZE = 7;
