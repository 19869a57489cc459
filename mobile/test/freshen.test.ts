import { QueryObserver } from '@tanstack/react-query';
import { freshen } from '@/services/live/freshen';
import { queryClient, UNSEEN } from '@/services/query-client';

const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

/** A read in use whose answer is the time that it was asked for. */
function watch(name, query = {}, takes = 50, options = {}) {
  const ask = jest.fn(() => new Promise((answer) => setTimeout(answer, takes, Date.now())));
  const observer = new QueryObserver(queryClient, {
    queryKey: [name, { query }],
    queryFn: ask,
    ...options,
  });
  return {
    ask,
    leave: observer.subscribe(() => undefined),
    shown: () => observer.getCurrentResult().data,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

test("a hundred claims by others cost two reads of the pool, and none of a worker's own orders", async () => {
  const pool = watch('listOrders', { status: 'open' });
  const covered = watch('listOrders', { status: 'open', sort: 'fee' });
  const untouched = [covered, watch('listOrders', { status: 'active' }), watch('getToday')];
  await pass(100);
  covered.leave();
  pool.ask.mockClear();

  for (let claim = 0; claim < 100; claim++) {
    freshen(['pool']);
    await pass(4);
  }
  await pass(5000);
  expect(pool.ask).toHaveBeenCalledTimes(2);
  for (const { ask } of untouched) expect(ask).toHaveBeenCalledTimes(1);
});

test('a slow read finishes while changes keep coming, and the last change is not lost', async () => {
  const centre = watch('getCommandCentre', {}, 3000);
  let lastChangeAt;
  for (let change = 0; change < 20; change++) {
    lastChangeAt = Date.now();
    freshen(['money']);
    await pass(200);
  }
  expect(centre.shown()).toBeLessThan(lastChangeAt);
  await pass(20_000);
  expect(centre.shown()).toBeGreaterThanOrEqual(lastChangeAt);
});

test('reads that are only kept for offline go one at a time, and never delay one on screen', async () => {
  const kept = ['listDebts', 'listLedger', 'listShifts'].map((name) => watch(name, {}, 50, UNSEEN));
  const shown = watch('getToday');
  const timesRead = () => [...kept, shown].map(({ ask }) => ask.mock.calls.length);
  await pass(100);

  freshen(['money']);
  await pass(10);
  expect(timesRead()).toEqual([2, 1, 1, 2]);
  await pass(5000);
  expect(timesRead()).toEqual([2, 2, 2, 2]);
});
