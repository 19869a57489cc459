import type { Body, Vehicle } from '@tallyrun/contract';
import { t } from 'i18next';
import type { Author } from './author';
import { newEntry, receiptUpload } from './ledger.api';
import { listed } from './listed';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin, Write } from './outbox/outbox-item';
import { unmarked, type RecordChange } from './outbox/preview';
import { read, readWhole } from './reads';
import { serverNow } from './server-clock';

export type UpkeepKind = 'service' | 'insurance';

interface Upkeep {
  kind: UpkeepKind;
  cost: Pick<Body<'recordService'>, 'amount' | 'method' | 'note'>;
  receiptFile: string | null | undefined;
  /** When it is due again. */
  next: Partial<Pick<Vehicle, 'insuranceUntil' | 'nextServiceAt' | 'nextServiceKm'>>;
}

const UPKEEP_CALLS = { service: 'recordService', insurance: 'renewInsurance' } as const;

const UNUSED = {
  mileage: 0,
  odometer: 0,
  garage: '',
  insuranceUntil: null,
  nextServiceAt: null,
  nextServiceKm: null,
  archived: false,
  hasHistory: false,
  taken: false,
  driver: null,
};

const change = (vehicle: Vehicle, patch: Partial<Vehicle>): RecordChange<'vehicle'> => ({
  kind: 'vehicle',
  id: vehicle.id,
  record: unmarked(vehicle),
  patch,
});

export const vehiclesApi = {
  list: (archived: boolean) => readWhole('listVehicles', { query: { archived } }),
  one: (id: string) => ({
    ...read('getVehicle', { params: { id } }),
    placeholderData: () => listed('listVehicles', id),
  }),
  costs: (id: string) => read('getVehicleCosts', { params: { id } }),

  save(
    { member }: Author,
    earlier: Vehicle | undefined,
    body: Body<'saveVehicle'>,
    origin: FormOrigin,
  ) {
    const vehicle = earlier ?? { ...body, ...UNUSED, id: origin.id, companyId: member.companyId };
    const patch = { ...body, ...(body.mileage !== undefined && { odometer: body.mileage }) };
    return enqueue(
      'saveVehicle',
      { params: { id: vehicle.id }, body },
      {
        label: t('vehicles.queued.save', { plate: body.plate }),
        subject: vehicle.id,
        preview: { records: [change(vehicle, patch)] },
        origin,
      },
    );
  },

  setArchived(vehicle: Vehicle, archived: boolean) {
    const { id, plate } = vehicle;
    return enqueue(
      archived ? 'removeVehicle' : 'restoreVehicle',
      { params: { id } },
      {
        label: t(archived ? 'vehicles.queued.remove' : 'vehicles.queued.restore', { plate }),
        subject: id,
        preview: { records: [change(vehicle, { archived })] },
      },
    );
  },

  recordUpkeep(author: Author, vehicle: Vehicle, upkeep: Upkeep, origin: FormOrigin) {
    const { kind, cost, next } = upkeep;
    const { id: vehicleId, plate } = vehicle;
    const { amount } = cost;
    const entry =
      amount &&
      newEntry(author, origin.id, { ...cost, amount, type: 'expense', category: kind, vehicleId });
    const effects: Pick<Write, 'subject' | 'preview'> = entry
      ? {
          subject: entry.id,
          preview: {
            records: [
              change(vehicle, { ...next, hasHistory: true }),
              { kind: 'entry', id: entry.id, record: entry },
            ],
            rows: [entry],
          },
        }
      : { subject: vehicleId, preview: { records: [change(vehicle, next)] } };
    return enqueue(
      UPKEEP_CALLS[kind],
      {
        params: { id: vehicleId },
        body: { ...cost, ...next, id: origin.id, occurredAt: serverNow() },
      },
      {
        ...effects,
        label: t(`vehicles.queued.${kind}`, { plate }),
        needs: [vehicleId],
        file: receiptUpload(upkeep.receiptFile),
        origin,
      },
    );
  },
};
