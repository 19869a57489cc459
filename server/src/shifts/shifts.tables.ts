import { SHIFT_STATUSES, TRANSPORTS, type Shift } from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyRecord,
  instant,
  kilometres,
  oneOf,
  ratePerKm,
  recordKey,
  refersTo,
  sequence,
} from '../database/columns';
import { companyPolicies, OWNER, OWNER_OR_OWN } from '../database/policies';
import { members } from '../members/members.tables';
import { vehicles } from '../vehicles/vehicles.tables';

export const IS_OPEN_SHIFT = sql`shifts.status = 'open'`;

export const shifts = pgTable(
  'shifts',
  {
    ...companyRecord(),
    seq: sequence(),
    memberId: uuid().notNull(),
    status: text({ enum: SHIFT_STATUSES }).notNull().default('open'),
    transport: text({ enum: TRANSPORTS }).notNull(),
    vehicleId: uuid(),
    costPerKm: ratePerKm(),
    odoStart: kilometres(),
    odoEnd: kilometres(),
    odometerGap: kilometres().notNull().default(0),
    startedAt: instant().notNull(),
    endedAt: instant(),
    closedBy: uuid(),
    correction: jsonb().$type<Shift['correction']>(),
    recordedAt: instant().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsTo('shifts_member', [t.companyId, t.memberId], members),
    refersTo('shifts_vehicle', [t.companyId, t.vehicleId], vehicles),
    oneOf('shifts_status', t.status, SHIFT_STATUSES),
    oneOf('shifts_transport', t.transport, TRANSPORTS),
    check('shifts_readings', sql`odo_end >= odo_start`),
    uniqueIndex('shifts_one_open').on(t.companyId, t.memberId).where(IS_OPEN_SHIFT),
    index('shifts_open_by_vehicle').on(t.companyId, t.vehicleId).where(IS_OPEN_SHIFT),
    index('shifts_by_time').on(t.companyId, t.startedAt, t.seq),
    index('shifts_driven_by_end')
      .on(t.companyId, t.endedAt)
      .where(sql`vehicle_id is not null`),
    index('shifts_by_member').on(t.companyId, t.memberId, t.startedAt, t.seq),
    index('shifts_by_vehicle').on(t.companyId, t.vehicleId, t.startedAt, t.seq),
    ...companyPolicies({ select: OWNER_OR_OWN, insert: OWNER_OR_OWN, update: OWNER }),
  ],
);
