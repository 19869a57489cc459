import i18next from 'i18next';
import '@/locales/i18n';
import { correct } from '@/services/correctable';
import { correctionsApi } from '@/services/corrections.api';
import { dispatchApi } from '@/services/dispatch.api';
import { ledgerApi, newEntry } from '@/services/ledger.api';
import { enqueue } from '@/services/outbox/enqueue';
import { previewedRows } from '@/services/outbox/preview';
import { previewedRun } from '@/services/previews/runs';
import { previewedShifts } from '@/services/previews/shifts';
import { createFormat } from '@/utils/format';

jest.mock('@/services/outbox/enqueue', () => ({ enqueue: jest.fn() }));
jest.mock('@/utils/new-id', () => ({ newId: () => 'new' }));
beforeEach(() => enqueue.mockClear());

const queued = () =>
  enqueue.mock.calls.map(([op, payload, details]) => ({ op, payload, ...details, sentAt: null }));

const stop = (id, details) => ({
  id,
  stop: Number(id),
  status: 'assigned',
  flag: null,
  assigneeId: 'ana',
  amountToCollect: 10.1,
  collectedAmount: null,
  courierFee: 0,
  correction: null,
  moneyRows: [],
  ...details,
});

test("a run's progress and money count what the owner has queued", async () => {
  const stops = [
    stop('1', { status: 'delivered', collectedAmount: 10.1 }),
    stop('2'),
    stop('3', { status: 'draft', flag: 'not_found' }),
  ];
  const mistake = correctionsApi.delivery(stops[0]);
  const right = {
    ...mistake.values,
    amountToCollect: 20.2,
    collectedAmount: 15,
    reason: 'Mistyped',
  };
  await correct(mistake, right, 'Correction');
  await dispatchApi.cancel(stops[1]);
  await dispatchApi.publish(stops[2], {});

  expect(previewedRun(queued(), { id: 'run', stops })).toMatchObject({
    stopCount: 2,
    delivered: 1,
    unfinished: 1,
    flagged: 0,
    amountDue: 30.3,
    amountCollected: 15,
  });
});

test("a queued correction joins its delivery's event, and counts in its shift", async () => {
  const moneyRows = [{ eventId: 'held', eventKind: 'delivery', shiftId: 'morning' }];
  const mistake = correctionsApi.delivery(
    stop('1', { status: 'delivered', collectedAmount: 10.1, moneyRows }),
  );
  await correct(
    mistake,
    { ...mistake.values, collectedAmount: 4, reason: 'Mistyped' },
    'Correction',
  );

  const categories = [{ type: 'income', category: 'delivery', amount: 10.1 }];
  const [shift] = previewedShifts(queued(), [{ id: 'morning', summary: { categories } }]);
  expect(shift.summary.income).toBe(4);
  expect(new Set(previewedRows(queued()).map((row) => row.eventId))).toEqual(new Set(['held']));
});

test('a queued edit keeps the date of its entry, and is recorded when it was made', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-10T09:00:00.000Z'));
  const format = createFormat({
    locale: 'en',
    currency: 'EUR',
    timezone: 'UTC',
    companyDate: '2027-03-10',
    t: i18next.t,
  });
  const author = { member: { id: 'ana', role: 'worker' }, shift: null, format };
  const fuel = { type: 'expense', category: 'fuel', amount: 20 };
  const entry = newEntry(author, 'entry', fuel);
  Date.now.mockReturnValue(Date.parse('2027-03-10T11:30:00.000Z'));
  await ledgerApi.edit(author, entry, { ...fuel, amount: 25 });

  const times = { occurredAt: '2027-03-10T09:00:00.000Z', recordedAt: '2027-03-10T11:30:00.000Z' };
  expect(previewedRows(queued())).toMatchObject([
    { ...times, amount: 25 },
    { ...times, amount: -20 },
  ]);
});

test('a fixed address is queued with its form, so a refusal loses no typing', async () => {
  const origin = { values: { address: '21 Mill Lane' } };
  await dispatchApi.publish(stop('1', { status: 'draft' }), origin.values, origin);
  expect(queued()).toMatchObject([{ op: 'publishOrder', origin }]);
});
