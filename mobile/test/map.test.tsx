import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { OrderRouteCard, StreetMap } from '@/components/map';
import { WorkplaceContext } from '@/hooks/account.hooks';
import '@/locales/i18n';
import { send } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { usePositionStore } from '@/stores/position.store';

const mockAnimate = jest.fn();

jest.mock('@/services/api');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return <View testID="streets" {...props} />;
  }
  const Polyline = (props) => <View testID="line" {...props} />;
  return { __esModule: true, default: MapView, Marker: View, Polyline };
});

const north = (meters) => ({ lat: 50 + meters / 111_195, lng: 6 });
const courier = (name, meters, more) => ({ id: name, name, point: north(meters), ...more });
const workplace = {
  company: { base: null },
  format: { distance: (meters) => `${meters} m`, duration: (seconds) => `${seconds} s` },
};

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <WorkplaceContext value={workplace}>{children}</WorkplaceContext>
  </QueryClientProvider>
);
const settle = () => act(() => jest.advanceTimersByTimeAsync(10));
const streets = () => screen.queryByTestId('streets');

async function show(element) {
  render(element, { wrapper });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 350, height: 250 } } });
  if (streets()) fireEvent(streets(), 'mapReady');
  await settle();
}

function isInView({ lat }) {
  const [{ latitude, latitudeDelta }] = mockAnimate.mock.lastCall;
  return Math.abs(lat - latitude) < latitudeDelta / 2;
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  queryClient.clear();
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };
  const route = {
    line: [
      [6, 50],
      [6, 50.01],
    ],
    meters: 900,
    seconds: 60,
    approximate: true,
    from: 'position',
  };
  send.mockImplementation(async (name) =>
    name === 'getOrderRoute' ? route : { tiles: null, styleUrl: null },
  );
});

test('the map follows its markers until the user moves it, and again when asked to', async () => {
  const withBenAt = (meters) => (
    <StreetMap label="Team" markers={[courier('Ana', 0), courier('Ben', meters)]} />
  );
  await show(withBenAt(500));
  expect([0, 500, 3000].map(north).map(isInView)).toEqual([true, true, false]);
  screen.rerender(withBenAt(3000));
  expect(isInView(north(3000))).toBe(true);

  mockAnimate.mockClear();
  fireEvent(streets(), 'touchStart');
  const elsewhere = { latitude: 51, longitude: 7, latitudeDelta: 0.01, longitudeDelta: 0.02 };
  fireEvent(streets(), 'regionChangeComplete', elsewhere, { isGesture: Platform.OS === 'android' });
  screen.rerender(withBenAt(9000));
  expect(mockAnimate).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText('Show everything'));
  expect([0, 9000].map(north).map(isInView)).toEqual([true, true]);
});

test('markers fill most of a small map, and leave more room under a caption', async () => {
  const markers = [courier('Ana', 0), courier('Ben', 3000)];
  await show(<StreetMap label="Team" markers={markers} />);
  expect([-700, -300, 3300, 3700].map(north).map(isInView)).toEqual([false, true, true, false]);
  screen.rerender(<StreetMap label="Team" markers={markers} caption="1 not on the map" />);
  expect(isInView(north(3700))).toBe(true);
});

test('a cluster opens into markers that can each be pressed, even at one door', async () => {
  const onPress = jest.fn();
  const markers = [courier('Ana', 0), courier('Ben', 0, { onPress }), courier('Cem', 5000)];
  await show(<StreetMap clustered label="Team" markers={markers} />);
  expect(screen.queryByLabelText('Ben')).toBeNull();

  fireEvent.press(screen.getByLabelText('2 close together. Zoom in'));
  const [ana, ben] = ['Ana', 'Ben'].map((name) => screen.getByLabelText(name));
  expect(ben.props.coordinate).not.toEqual(ana.props.coordinate);
  fireEvent.press(ben);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("an Android build with no key shows its markers without Google's map", async () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: false };
  await show(<StreetMap label="Team" markers={[courier('Ana', 0)]} />);

  expect(screen.getByLabelText('Ana')).toBeOnTheScreen();
  expect(streets() === null).toBe(Platform.OS === 'android');
});

test('a guessed route is dashed, and is asked for again after a block, not at every fix', async () => {
  const starts = () =>
    send.mock.calls.filter(([name]) => name === 'getOrderRoute').map(([, { query }]) => query);
  usePositionStore.setState({ position: north(0) });
  await show(
    <OrderRouteCard
      order={{ id: 'order', status: 'assigned', address: 'Mill Lane', ...north(900) }}
    />,
  );
  expect(screen.getByText('About 900 m · 60 s')).toBeOnTheScreen();
  expect(screen.getByTestId('line').props.lineDashPattern).toHaveLength(2);

  for (const meters of [20, 60, 100, 140, 180]) {
    act(() => usePositionStore.setState({ position: north(meters) }));
    await settle();
  }
  expect(starts()).toEqual([north(0), north(140)]);
});
