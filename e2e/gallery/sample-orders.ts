import { addOrder, deliverNew, house } from '../support/town';

const LARGE = {
  ...house('20 Abbey Road'),
  address:
    'Avenida de Nuestra Señora de la Esperanza 1284, staircase B, 14th floor, Villanueva del Pardillo',
  customer: {
    name: 'Hermanos Rodríguez-Etxeberria Wholesale Fruit and Vegetables',
    phone: '+34 912 345 678',
  },
  items: '14 pallets of oranges, 6 refrigerated cabinets and a box of spare parts',
  note: 'Use the loading bay behind the petrol station, and ring twice for the night porter',
  reference: 'PO-2027-000018842',
  amountToCollect: 2_469_135.78,
  courierFee: 12_345.67,
};

export const STOPS = ['3 Bridge Road', '30 High Street', '5 Abbey Road', '14 Station Road'].map(
  (stop) => house(stop).address,
);

/** An order in every status. */
export async function addOrders({ owner, ana, max, ben }, proofPhotoKey) {
  const customer = { name: 'Corner Café', phone: '+44 7700 900123' };
  const ordinary = (at, more) => addOrder(owner, { ...house(at), customer, ...more });
  async function takenBy(worker, at, step, body) {
    const { id } = await ordinary(at, { assigneeId: worker.id });
    return worker.post(`/orders/${id}/${step}`, body);
  }

  const delivered = await deliverNew(
    owner,
    ana,
    { ...house('8 High Street'), customer, amountToCollect: 180 },
    {
      collectedAmount: 172,
      proofPhotoKey,
      signature: 'M80 200L160 80L200 210L290 110L340 200L520 140',
    },
  );
  const largeDelivered = await deliverNew(owner, max, LARGE, { collectedAmount: 1_234_567.89 });
  const held = await ordinary('6 Bridge Road', {
    assigneeId: ben.id,
    customer: { name: 'Hotel Müller' },
  });
  const occurredAt = new Date().toISOString();
  await owner.post(`/orders/${held.id}/cancel`);
  await ben.post(`/orders/${held.id}/deliver`, {
    recipientName: 'M. Weber',
    collectedAmount: 50,
    occurredAt,
    shiftId: ben.shift.id,
  });
  await addOrder(owner, LARGE);
  await ordinary('4 Bridge Road', { draft: true });
  return {
    delivered,
    largeDelivered,
    held,
    customer: { id: delivered.customerId },
    largeCustomer: { id: largeDelivered.customerId },
    carried: await takenBy(ana, '11 Station Road', 'pickup', {}),
    refused: await takenBy(ana, '7 Abbey Road', 'refuse', { reasonCode: 'not_home' }),
    assigned: await ordinary('2 Station Road', { assigneeId: ana.id }),
    large: await addOrder(owner, { ...LARGE, assigneeId: max.id }),
    pooled: await ordinary('21 High Street', { items: 'Flowers', amountToCollect: 0 }),
    draft: await addOrder(owner, { address: '12 Hihg Street' }),
    run: await owner.post('/runs', {
      name: 'Thursday morning, old town and the northern estates',
      text: [...STOPS, 'The blue house behind the station'].join('\n'),
      amountToCollect: 24.5,
      courierFee: 4,
    }),
  };
}
