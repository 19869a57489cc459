import { PIN } from '../support/busy-company';

/*
 * One row for each route: who may use it, then requests to it. A request names records with `the`,
 * which the walk points at someone else's, and with `my`, which stays the sender's own. It gives
 * `id` for the path, `query` and `body`. Access is spelled out here, and not read from the
 * contract, so that a slip in the contract shows.
 */

const DATES = { from: '2027-01-01', to: '2027-12-31' };
const PROOF = { recipientName: 'M. Weber', collectedAmount: 1 };
const ORDER = { ...PIN, address: '1 Mill Lane', amountToCollect: 1, courierFee: 1 };
const ENTRY = { type: 'expense', category: 'fuel', amount: 1 };
const LIST = { text: '1 Mill Lane' };
const PREMIUM = { insuranceUntil: '2099-01-01', amount: 1 };
const REASON = { reasonCode: 'not_home' };
const QUEUED = { occurredAt: '2027-03-10T09:30:00Z' };
const reason = 'Mistyped';

/** A request with one record in its path. */
const on = (kind, body) => (the) => ({ id: the[kind], body });
const sending = (body) => () => ({ body });
const dated = () => ({ query: DATES });
const uploading = () => ({ file: true });
const filters = (kinds) =>
  Object.entries(kinds).map(([field, kind]) => (the) => ({ query: { [field]: the[kind] } }));

/** Work on a record: sent at once, sent late, and on one's own record in the other's shift. */
const fieldWork = (kind, body) => [
  on(kind, body),
  on(kind, { ...body, ...QUEUED }),
  (the, my) => ({ id: my[kind], body: { ...body, ...QUEUED, shiftId: the.shift } }),
];

const LEDGER_FILTERS = filters({ memberId: 'member', shiftId: 'shift', vehicleId: 'vehicle' });
// An alert that is hidden passes for one that has cleared, which is no fault.
const someAlert = (the) => ({ body: { ids: [the.alert] }, whenHidden: 200 });
const claim = (kind) => (the) => ({
  id: the[kind],
  body: { version: 1 },
  whenHidden: 'already_taken',
});

export const ROUTES = {
  'GET /health': ['anyone'],
  'GET /map/tiles/:version/:z/:x/:y': ['anyone'],
  'GET /session/options': ['anyone'],
  'POST /session/code': ['anyone'],
  'POST /session': ['anyone'],
  'DELETE /session': ['account'],
  'GET /me': ['account'],
  'DELETE /me': ['account'],
  'GET /locales': ['account'],
  'POST /companies': ['account'],
  'POST /companies/join': ['account'],

  'GET /company': ['owner'],
  'PATCH /company': ['owner', sending({ name: 'Mine' })],
  'POST /company/invite-code': ['owner'],
  'POST /company/close': ['owner', sending({ name: 'Swiftmark' })],
  'PATCH /me': ['member', sending({ name: 'Me' })],
  'DELETE /me/membership': ['worker'],
  'GET /members': ['member', () => ({}), () => ({ query: { role: 'owner' } })],
  'GET /members/:id': ['member', on('member')],
  'PATCH /members/:id': ['owner', on('member', { status: 'active', maxActiveOrders: 99 })],
  'DELETE /members/:id': ['owner', on('member')],
  'POST /members/:id/ping': ['member', on('member', { lat: 1, lng: 1 })],
  'POST /members/:id/documents': [
    'member',
    (the, my) => ({ id: the.member, body: { kind: 'permit', fileKey: my.scan } }),
    (the, my) => ({ id: my.member, body: { kind: 'permit', fileKey: the.scan } }),
  ],
  'DELETE /documents/:id': ['member', on('document')],
  'POST /media': ['member', uploading],
  'GET /media/:fileKey': [
    'member',
    on('photo'),
    on('scan'),
    (the) => ({ id: the.photo, query: { size: 'thumbnail' } }),
  ],

  'GET /today': ['member'],
  'GET /command': ['owner'],
  'GET /command/positions': ['owner'],
  'GET /alerts': ['member'],
  'POST /alerts/read': ['member', someAlert],
  'POST /alerts/dismiss': ['member', someAlert],
  'GET /map': ['member'],
  'GET /geocode': ['member', () => ({ query: { q: 'mark' } })],

  'GET /orders': [
    'member',
    () => ({}),
    () => ({ query: { q: 'mark' } }),
    () => ({ query: { ...PIN, status: 'open', sort: 'nearest' } }),
    ...filters({ runId: 'run', assigneeId: 'member', customerId: 'customer' }),
  ],
  'GET /orders/counts': ['member'],
  'GET /orders/in-hand': ['worker'],
  'GET /orders/:id': ['member', on('order'), on('delivered'), on('pooled')],
  'GET /orders/:id/route': ['member', on('order'), on('pooled')],
  'POST /orders': [
    'owner',
    (the) => ({ body: { ...ORDER, customerId: the.customer } }),
    (the, my) => ({ body: { ...ORDER, customerId: my.customer, assigneeId: the.member } }),
  ],
  'PATCH /orders/:id': [
    'owner',
    on('order', { amountToCollect: 1 }),
    (the, my) => ({ id: my.order, body: { customerId: the.customer } }),
  ],
  'POST /orders/:id/publish': ['owner', on('order')],
  'POST /orders/:id/cancel': ['owner', on('order')],
  'POST /orders/:id/assign': [
    'owner',
    on('order', { assigneeId: null }),
    (the, my) => ({ id: my.order, body: { assigneeId: the.member } }),
  ],
  'POST /orders/assign': [
    'owner',
    (the, my) => ({ body: { ids: [my.order, the.order], assigneeId: null } }),
    (the, my) => ({ body: { ids: [my.order], assigneeId: the.member } }),
  ],
  'POST /orders/cancel': ['owner', (the, my) => ({ body: { ids: [my.order, the.order] } })],
  'POST /orders/:id/claim': ['worker', claim('order'), claim('pooled')],
  'POST /orders/:id/release': ['worker', ...fieldWork('order')],
  'POST /orders/:id/pickup': ['worker', ...fieldWork('order')],
  'POST /orders/:id/deliver': [
    'worker',
    ...fieldWork('order', PROOF),
    (the, my) => ({ id: my.order, body: { ...PROOF, ...QUEUED, proofPhotoKey: the.photo } }),
  ],
  'POST /orders/:id/refuse': ['worker', ...fieldWork('order', REASON)],
  'POST /orders/:id/return': ['member', ...fieldWork('refusedOrder')],
  'POST /orders/:id/redeliver': ['member', ...fieldWork('refusedOrder')],
  'POST /orders/:id/corrections': ['owner', on('delivered', { collectedAmount: 1, reason })],
  'GET /held-deliveries': ['member'],
  'POST /held-deliveries/:id/accept': ['owner', on('held')],
  'POST /held-deliveries/:id/dismiss': ['owner', on('held')],

  'GET /runs': ['owner'],
  'GET /runs/template.csv': ['owner'],
  'POST /runs/file': ['owner', uploading],
  'POST /runs/preview': ['owner', sending(LIST)],
  'POST /runs': ['owner', (the) => ({ body: { ...LIST, name: 'Run', assigneeId: the.member } })],
  'GET /runs/:id': ['owner', on('run')],
  'GET /runs/:id/route': ['owner', on('run')],
  'POST /runs/:id/optimise': ['owner', on('run')],
  'POST /runs/:id/assign': [
    'owner',
    on('run', { assigneeId: null }),
    (the, my) => ({ id: my.run, body: { assigneeId: the.member } }),
  ],
  'POST /runs/:id/reorder': [
    'owner',
    (the, my) => ({ id: the.run, body: { orderId: my.order, stop: 1 } }),
    (the, my) => ({
      id: my.run,
      body: { orderId: the.order, stop: 1 },
      whenHidden: 'wrong_status',
    }),
  ],
  'POST /runs/:id/split': [
    'owner',
    (the, my) => ({ id: the.run, body: { assigneeIds: [my.member, my.member] } }),
    (the, my) => ({ id: my.run, body: { assigneeIds: [my.member, the.member] } }),
  ],

  'GET /shifts': ['member', () => ({}), ...filters({ memberId: 'member', vehicleId: 'vehicle' })],
  'GET /shifts/:id': ['member', on('shift')],
  'POST /shifts': [
    'worker',
    (the) => ({ body: { ...QUEUED, transport: 'car', vehicleId: the.vehicle } }),
  ],
  'POST /shifts/:id/close': ['member', on('shift'), on('shift', QUEUED), on('closedShift', QUEUED)],
  'POST /shifts/:id/corrections': ['owner', on('closedShift', { odoEnd: 2000, reason })],

  'GET /ledger': ['member', () => ({}), ...LEDGER_FILTERS],
  'GET /ledger/totals': ['member', ...LEDGER_FILTERS],
  'GET /ledger/:id': ['member', on('entry')],
  'POST /ledger': [
    'member',
    (the) => ({ body: { ...ENTRY, type: 'earning', memberId: the.member } }),
    (the) => ({ body: { ...ENTRY, ...QUEUED, memberId: the.member } }),
    (the) => ({ body: { ...ENTRY, ...QUEUED, shiftId: the.shift } }),
    (the) => ({ body: { ...ENTRY, ...QUEUED, vehicleId: the.vehicle } }),
    (the) => ({ body: { ...ENTRY, ...QUEUED, receiptKey: the.photo } }),
  ],
  'PATCH /ledger/:id': [
    'member',
    ...fieldWork('entry', { amount: 2 }),
    (the, my) => ({ id: my.entry, body: { ...QUEUED, receiptKey: the.photo } }),
  ],
  'DELETE /ledger/:id': ['member', ...fieldWork('entry')],
  'GET /money-events/:id': ['member', on('entry'), on('countedHandoff')],
  'POST /money-events/:id/corrections': ['owner', on('entry', { amount: 0, reason })],

  'GET /members/:id/cash': ['member', on('member')],
  'GET /members/:id/earnings': ['member', on('member')],
  'GET /desk': ['owner'],
  'GET /differences': ['owner', dated],
  'POST /desk/transfers': [
    'owner',
    (the) => ({ body: { kind: 'float', amount: 1, memberId: the.member } }),
  ],
  'GET /handoffs': ['member', () => ({}), ...filters({ memberId: 'member' })],
  'GET /handoffs/:id': ['member', on('handoff')],
  'POST /handoffs': [
    'member',
    (the) => ({ body: { memberId: the.member } }),
    (the, my) => ({ body: { ...QUEUED, memberId: my.member, shiftId: the.shift } }),
  ],
  'POST /handoffs/:id/cancel': ['member', on('handoff')],
  'POST /handoffs/:id/confirm': ['owner', on('handoff', { counted: 1 })],
  'POST /handoffs/:id/corrections': ['owner', on('countedHandoff', { counted: 1, reason })],

  'GET /customers': ['owner', () => ({ query: { q: 'mark' } })],
  'POST /customers': ['owner', sending({ name: 'New' })],
  'PATCH /customers/:id': ['owner', on('customer', { name: 'Mine' })],
  'GET /debts': ['member'],
  'GET /debts/:customerId': ['member', on('customer')],
  'POST /debts/:customerId/payments': ['member', ...fieldWork('customer', { amount: 1 })],
  'POST /debts/:customerId/adjustments': ['owner', on('customer', { amount: 1, reason })],

  'GET /vehicles': ['member'],
  'GET /vehicles/:id': ['owner', on('vehicle')],
  // A PUT makes the record, and an id is unique only within its company.
  'PUT /vehicles/:id': [
    'owner',
    (_, my) => ({ id: my.vehicle, body: { type: 'van', plate: 'X', costPerKm: 0 } }),
  ],
  'DELETE /vehicles/:id': ['owner', on('vehicle')],
  'POST /vehicles/:id/restore': ['owner', on('vehicle')],
  'GET /vehicles/:id/costs': ['owner', on('vehicle')],
  'POST /vehicles/:id/services': [
    'owner',
    on('vehicle', { amount: 1 }),
    (the, my) => ({ id: my.vehicle, body: { amount: 1, receiptKey: the.photo } }),
  ],
  'POST /vehicles/:id/insurance': [
    'owner',
    on('vehicle', PREMIUM),
    (the, my) => ({ id: my.vehicle, body: { ...PREMIUM, receiptKey: the.photo } }),
  ],

  'GET /reports/summary': ['owner', dated],
  'GET /reports/orders.csv': ['owner', dated],
  'GET /reports/ledger.csv': ['owner', dated],
  'GET /reports/handoffs.csv': ['owner', dated],
  'GET /reports/debts.csv': ['owner', dated],
};
