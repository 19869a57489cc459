import { launch, newPhone, settle } from './support/launch';

const at = (time) => Date.parse(`2027-03-10T${time}:00Z`);
const MINUTE = 60_000;
const timeOn = (app) => app.serverNow().slice(0, 16).replace('2027-03-10T', '');

/** A phone that hears at 09:00 from the server, and then loses the signal. */
async function phoneShowing(time) {
  jest.useFakeTimers({ now: at(time) });
  const phone = newPhone();
  const app = await launch(phone);
  app.hearServerTime(at('09:00'), 100);
  return { phone, app };
}

test('a wrong clock is corrected, also after a restart with no signal', async () => {
  const { phone, app } = await phoneShowing('14:00');
  expect(timeOn(app)).toBe('09:00');
  await jest.advanceTimersByTimeAsync(30 * MINUTE);
  expect(timeOn(await launch(phone))).toBe('09:30');
});

test('time runs on when the clock is set back, through sleep and a restart', async () => {
  const { phone, app } = await phoneShowing('09:00');
  await jest.advanceTimersByTimeAsync(30 * MINUTE);
  jest.setSystemTime(at('02:00'));
  expect(timeOn(app)).toBe('09:30');
  jest.setSystemTime(at('02:45'));
  await settle();
  expect(timeOn(await launch(phone))).toBe('10:15');
});

test('a clock that is set ahead and then put right leaves no trace', async () => {
  const { app } = await phoneShowing('09:00');
  jest.setSystemTime(at('23:00'));
  app.serverNow();
  jest.setSystemTime(at('09:05'));
  expect(timeOn(app)).toBe('09:05');
});

test('after a flat battery resets the clock, nothing is dated before the last known time', async () => {
  const { phone, app } = await phoneShowing('09:00');
  await jest.advanceTimersByTimeAsync(30 * MINUTE);
  app.serverNow();
  jest.setSystemTime(0);
  expect(timeOn(await launch(phone))).toBe('09:30');
});

test('an answer that waited while the app slept does not set the clock back', async () => {
  const { app } = await phoneShowing('09:00');
  jest.setSystemTime(at('09:20'));
  app.hearServerTime(at('09:01'), 19 * MINUTE);
  expect(timeOn(app)).toBe('09:20');
});
