import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { PALETTES } from '@/constants/theme';
import { useClockStore } from '@/stores/clock.store';
import type { LocationSource, TakeReading } from '../device';

const TASK = 'shift-location';
// The system starts with the last fix that it has, however old.
const OLDEST_FIX_MS = 2 * 60_000;

/** A satellite's fix bears the true time, and a mast's the phone's, however wrong that is. */
const isRecent = ({ timestamp }: Location.LocationObject) =>
  [0, useClockStore.getState().offset].some(
    (offset) => Math.abs(Date.now() + offset - timestamp) < OLDEST_FIX_MS,
  );

/** Started from the foreground and with a notice, this needs only the "while in use" permission. */
const startUpdates = () =>
  Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    // Readings must go on while the worker stands still: in the background they drive the pings.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    timeInterval: 10_000,
    deferredUpdatesInterval: 5000,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('tracking.title'),
      notificationBody: t('tracking.body'),
      notificationColor: PALETTES.light.action,
    },
  });

/** Call it as the bundle loads: the system may start the app only to run the task. */
export function locationSource(take: TakeReading): LocationSource {
  // Not asked of the library: a task that it restores in the background has no foreground service.
  let started = false;

  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    const fix = data?.locations?.at(-1);
    if (!fix) return;
    const { latitude: lat, longitude: lng } = fix.coords;
    await take(isRecent(fix) ? { lat, lng } : 'on');
  });

  return {
    async watch({ mayAsk }) {
      const { granted } = await (mayAsk
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      const isOn = granted && (await Location.hasServicesEnabledAsync());
      void take(isOn ? 'on' : 'off');
      if (isOn && !started) await startUpdates();
      started = isOn;
    },

    async stop() {
      started = false;
      if (await Location.hasStartedLocationUpdatesAsync(TASK))
        await Location.stopLocationUpdatesAsync(TASK);
    },
  };
}
