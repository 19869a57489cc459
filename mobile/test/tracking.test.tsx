import AsyncStorage from '@react-native-async-storage/async-storage';
import { ONLINE_WINDOW_MS } from '@tallyrun/contract';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { WorkplaceContext } from '@/hooks/account.hooks';
import { useShiftTracking } from '@/hooks/tracking.hooks';
import { send } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { stopTracking, takeReading } from '@/services/tracking/tracking';
import { useOutboxStore } from '@/stores/outbox.store';
import { usePositionStore } from '@/stores/position.store';
import { useSessionStore } from '@/stores/session.store';
import { provideTestDevice } from './support/test-device';

jest.mock('@/services/api');
jest.mock('@/services/secret-storage', () => ({
  secretStorage: jest.requireMock('@react-native-async-storage/async-storage'),
}));

const MINUTE = 60_000;
const MARKET = { lat: 50.776, lng: 6.083 };
const SHIFT = { id: 'shift', status: 'open' };

let location, pings, shiftOnServer;

const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const bodies = () => pings.map(({ body }) => body);

async function launch() {
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <WorkplaceContext value={{ member: { id: 'ana' }, isOwner: false }}>
        {children}
      </WorkplaceContext>
    </QueryClientProvider>
  );
  const app = renderHook(useShiftTracking, { wrapper });
  await pass(10);
  return app;
}

async function queue(change) {
  const write = {
    sentAt: null,
    preview: { records: [{ kind: 'shift', id: SHIFT.id, ...change }] },
  };
  act(() => useOutboxStore.setState({ items: [write] }));
  await pass(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  provideTestDevice();
  stopTracking();
  await jest.advanceTimersByTimeAsync(0);
  ({ location } = provideTestDevice());
  pings = [];
  shiftOnServer = SHIFT;
  queryClient.clear();
  useOutboxStore.setState({ items: [] });
  useSessionStore.setState({ session: { token: 'token', userId: 'user' } });
  send.mockImplementation(async (name, { body }) => {
    if (name === 'getToday') return { shift: shiftOnServer };
    pings.push({ at: Date.now(), body });
    return { onShift: shiftOnServer !== null };
  });
});

test('field case 20: standing still stays online, and ending the shift stops everything', async () => {
  await launch();
  await takeReading(MARKET);
  await pass(10 * MINUTE);
  const silences = pings.map(({ at }, index) => (pings[index + 1]?.at ?? Date.now()) - at);
  expect(Math.max(...silences)).toBeLessThan(ONLINE_WINDOW_MS / 2);

  pings = [];
  await queue({ patch: { status: 'closed' } });
  expect(location.stop).toHaveBeenCalled();
  location.watch.mockClear();
  await takeReading(MARKET);
  await pass(10 * MINUTE);
  expect(pings).toEqual([]);
  expect(location.watch).not.toHaveBeenCalled();
  expect(usePositionStore.getState().position).toBeNull();
});

test('field case 21: a relaunch in a shift tracks again, and a silent source sends no position', async () => {
  await launch();
  expect(location.watch).toHaveBeenCalledWith({ mayAsk: true });
  await pass(2 * MINUTE);
  expect(bodies()).toEqual(Array(3).fill({ locationOff: false }));
});

test('a moving worker pings by distance, and an old position is not sent again', async () => {
  await launch();
  const northBy = (meters) => ({ ...MARKET, lat: MARKET.lat + meters / 111_000 });
  for (const meters of [0, 20, 40, 60]) {
    await takeReading(northBy(meters));
    await pass(5000);
  }
  expect(usePositionStore.getState().position).toEqual(northBy(60));
  await pass(MINUTE);
  expect(bodies().slice(1)).toEqual([MARKET, northBy(60), { locationOff: false }]);
});

test('denied location is told at once, and the worker stays online', async () => {
  await launch();
  await takeReading('off');
  await pass(1.5 * MINUTE);
  expect(bodies().slice(1)).toEqual([{ locationOff: true }, { locationOff: true }]);
});

test('a shift that is only queued is tracked too', async () => {
  shiftOnServer = null;
  await launch();
  expect(location.watch).not.toHaveBeenCalled();
  await queue({ record: SHIFT });
  await takeReading(MARKET);
  expect(location.watch).toHaveBeenCalled();
  expect(usePositionStore.getState().position).toEqual(MARKET);
});

test('started with no screens, a reading pings until the server says that the shift is over', async () => {
  await AsyncStorage.setItem('tracked-member', 'ana');
  await takeReading(MARKET);
  expect(send).toHaveBeenLastCalledWith('ping', { params: { id: 'ana' }, body: MARKET });

  shiftOnServer = null;
  for (let minute = 0; minute < 3; minute++) {
    await pass(MINUTE);
    await takeReading(MARKET);
  }
  expect(pings).toHaveLength(2);
  expect(location.stop).toHaveBeenCalled();
});

test('a signal that comes and goes brings a ping only when the last one was lost', async () => {
  async function flap() {
    for (const online of [false, true]) {
      act(() => onlineManager.setOnline(online));
      await pass(1000);
    }
  }
  await launch();
  await flap();
  expect(pings).toHaveLength(1);

  send.mockRejectedValueOnce(new Error('lost'));
  await takeReading(MARKET);
  await flap();
  expect(bodies().slice(1)).toEqual([MARKET]);
});

test('signing out stops tracking', async () => {
  await launch();
  useSessionStore.setState({ session: null });
  await pass(5 * MINUTE);
  expect(pings).toHaveLength(1);
  expect(location.stop).toHaveBeenCalled();
});
