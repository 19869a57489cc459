import { choose, loseSignal, regainSignal, scene, see, tap, type, visit } from '../steps';

const waiting =
  (count) =>
  ({ page, words }) =>
    page
      .getByText(words(`banner.offlineWaiting_${count === 1 ? 'one' : 'other'}`))
      .filter({ hasText: String(count), visible: true })
      .last()
      .waitFor();

const officeStartsHandoff = (_, { owner, ana }) => owner.post('/handoffs', { memberId: ana.id });

/** A spell without signal, for a courier and then the owner. Each scene builds on those before. */
export const pending = [
  scene(
    'today-offline',
    'ana',
    '/pool',
    see(/Flowers/),
    visit('/my-money', '/customer/:customer', '/me', '/today'),
    loseSignal,
  ),
  scene('pool-offline', 'ana', '/pool'),
  scene(
    'order-pending',
    'ana',
    '/order/:carried/proof',
    type('proof.receivedBy', 'M. Weber'),
    tap('proof.confirm'),
    waiting(1),
    visit('/order/:carried'),
  ),
  scene(
    'ledger-pending',
    'ana',
    '/entry/new?type=expense',
    type('common.amount', '3.50'),
    choose('money.categories.parking'),
    tap('ledger.save'),
    waiting(2),
    visit('/my-money?view=ledger'),
  ),
  scene('entry-pending', 'ana', null, tap('money.categories.parking')),
  scene(
    'customer-pending',
    'ana',
    '/customer/:customer/payment',
    type('common.amount', '5'),
    tap('debts.savePayment'),
    waiting(3),
    visit('/customer/:customer'),
  ),
  scene('handoff-pending', 'ana', '/handoff/new', tap('handoff.start'), waiting(4)),
  scene('cash-pending', 'ana', '/my-money?view=cash'),
  scene(
    'shift-pending',
    'ana',
    '/shift/:openShift/end',
    type('shifts.odoEnd', '1042'),
    tap('shifts.end'),
    waiting(5),
  ),
  scene('today-pending', 'ana', '/today'),
  scene('outbox', 'ana', '/outbox'),
  scene(
    'outbox-attention',
    'ana',
    null,
    officeStartsHandoff,
    regainSignal,
    see('outbox.states.attention'),
  ),
  scene('outbox-discard', 'ana', null, tap('outbox.discard')),
  scene(
    'command-offline',
    'owner',
    '/orders',
    visit(
      '/order/:large',
      '/handoff/:waitingHandoff',
      '/handoffs',
      '/vehicles',
      '/vehicle/:car',
      '/money?view=debts',
      '/customer/:largeCustomer',
      '/command',
    ),
    loseSignal,
  ),
  scene(
    'orders-pending',
    'owner',
    '/order/new',
    type('common.address', '4 Mill Lane'),
    type('order.toCollect', '12'),
    type('order.courierFee', '3'),
    tap('orderEditor.create'),
    waiting(1),
    visit('/orders'),
  ),
  scene(
    'count-pending',
    'owner',
    '/handoff/:waitingHandoff',
    type('handoff.counted', '1200000'),
    tap('handoff.confirmAmount'),
    waiting(2),
  ),
  scene('handoffs-pending', 'owner', '/handoffs'),
  scene(
    'vehicles-pending',
    'owner',
    '/vehicle/:car/service',
    type('vehicles.cost', '180'),
    tap('vehicles.service.save'),
    waiting(3),
    visit('/vehicles'),
  ),
  scene(
    'debts-pending',
    'owner',
    '/customer/:largeCustomer/payment',
    type('common.amount', '500'),
    tap('debts.savePayment'),
    waiting(4),
    visit('/money?view=debts'),
  ),
];
