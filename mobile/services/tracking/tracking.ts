import AsyncStorage from '@react-native-async-storage/async-storage';
import { usePositionStore } from '@/stores/position.store';
import { useSessionStore } from '@/stores/session.store';
import { takeTurns } from '@/utils/take-turns';
import { send } from '../api';
import { failureCodeOf, type FailureCode } from '../api-error';
import { device, type LocationSource, type TakeReading } from '../device';
import { PING_EVERY_MS, SHORTEST_GAP_MS, Trail } from './trail';

/** Who is being tracked, for when the system starts the app with no screen to hand it a reading. */
const TRACKED_KEY = 'tracked-member';
const FINAL_REFUSALS: readonly FailureCode[] = ['no_session', 'no_company', 'access_denied'];

let trail: Trail | null = null;
let timers: ReturnType<typeof setInterval>[] = [];
/** Screens know of queued shifts. With none up, the server says whether the shift goes on. */
let screensAreUp = false;
let lastWasKept = true;
const inTurn = takeTurns();

/** In order, so that a stop cannot overtake a start that waits for permission. */
function withSource(act: (source: LocationSource) => Promise<void> | void): void {
  // A source that fails is a silent one, and is tried again within a minute.
  inTurn(async () => act(device().location)).catch(() => undefined);
}

export function startTracking(memberId: string): void {
  if (trail?.memberId !== memberId) trail = new Trail(memberId);
  if (timers.length === 0) {
    timers = [
      setInterval(() => void pingIfDue(), SHORTEST_GAP_MS),
      setInterval(() => withSource((source) => source.watch({ mayAsk: false })), PING_EVERY_MS),
    ];
    withSource(() => AsyncStorage.setItem(TRACKED_KEY, memberId));
    withSource((source) => source.watch({ mayAsk: true }));
  }
  void pingIfDue();
}

/** Pings are lost until the server is in reach and has the shift. This makes up for the last. */
export function repeatLostPing(): void {
  if (!lastWasKept) trail?.retell();
  void pingIfDue();
}

export function stopTracking(): void {
  trail = null;
  for (const timer of timers.splice(0)) clearInterval(timer);
  usePositionStore.setState({ position: null });
  withSource((source) => source.stop());
  withSource(() => AsyncStorage.removeItem(TRACKED_KEY));
}

/**
 * Leaves it to the screens to start and stop, until the function that it gives is called.
 * Tracking outlives them when the app is swiped away in mid-shift.
 */
export function superviseTracking(): () => void {
  screensAreUp = true;
  return () => {
    screensAreUp = false;
  };
}

export const takeReading: TakeReading = async (reading) => {
  if (!trail && !screensAreUp) await resumeWithoutScreens();
  trail?.take(reading);
  // Android stops timers in the background, so there the readings keep the time too.
  await pingIfDue();
};

async function resumeWithoutScreens(): Promise<void> {
  if (!useSessionStore.persist.hasHydrated()) await useSessionStore.persist.rehydrate();
  const memberId = await AsyncStorage.getItem(TRACKED_KEY);
  if (memberId) trail ??= new Trail(memberId);
  else if (!trail) stopTracking();
}

async function pingIfDue(): Promise<void> {
  const pinged = trail;
  if (!pinged) return;
  if (!useSessionStore.getState().session) {
    stopTracking();
    return;
  }
  const { position } = pinged;
  if (position !== usePositionStore.getState().position) usePositionStore.setState({ position });

  const body = pinged.nextPing();
  if (!body) return;
  lastWasKept = false;
  const isOver = await send('ping', { params: { id: pinged.memberId }, body }).then(
    ({ onShift }) => {
      lastWasKept = onShift;
      return !onShift && !screensAreUp;
    },
    (error: unknown) => FINAL_REFUSALS.includes(failureCodeOf(error)),
  );
  if (isOver && trail === pinged) stopTracking();
}
