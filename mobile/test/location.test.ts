import { defineTask } from 'expo-task-manager';
import { locationSource } from '@/services/phone/location';
import { useClockStore } from '@/stores/clock.store';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const HOUR = 3_600_000;

test('on a phone that is an hour ahead, a fix by either clock is a position, and an old one is not', async () => {
  const take = jest.fn();
  locationSource(take);
  useClockStore.setState({ offset: -HOUR });
  const [[, task]] = defineTask.mock.calls;
  for (const age of [0, HOUR, 2 * HOUR]) {
    const fix = { coords: { latitude: 50, longitude: 6 }, timestamp: Date.now() - age };
    await task({ data: { locations: [fix] } });
  }
  expect(take.mock.calls.flat()).toEqual([{ lat: 50, lng: 6 }, { lat: 50, lng: 6 }, 'on']);
});
