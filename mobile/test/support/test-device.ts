import { provideDevice } from '@/services/device';

/** Hands the app a device that only records what it is asked to do. */
export function provideTestDevice() {
  const device = {
    location: { watch: jest.fn(), stop: jest.fn() },
    notifier: {
      notify: jest.fn(),
      schedule: jest.fn(),
      cancelScheduled: jest.fn(),
      dismissShown: jest.fn(),
    },
    crashes: { report: jest.fn() },
  };
  provideDevice(device);
  return device;
}
