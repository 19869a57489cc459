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

/** A courier in a dead spot since 09:00. `reconnect` gives the times that the server is then told. */
async function inADeadSpot() {
  const { phone, app: first } = await phoneShowing('09:00');
  let app = first;
  const me = { company: { id: 'swift' } };
  app.queryClient.setQueryData(['getMe', {}], { value: me, sentUpTo: 0 });
  await settle();
  const server = jest.fn(() => Promise.reject(new app.ApiError('offline')));
  const restart = async () => (app = await launch(phone, server));
  await restart();
  return {
    restart,
    stayAwake: (minutes) => jest.advanceTimersByTimeAsync(minutes * MINUTE),
    // The stopwatch stands still through both, so the app cannot tell them apart.
    sleepOrSetClock: (minutes) => jest.setSystemTime(Date.now() + minutes * MINUTE),
    async work() {
      const occurredAt = app.serverNow();
      await app.enqueue('addEntry', { body: { occurredAt } }, { subject: occurredAt });
      await settle();
    },
    async reconnect(time, { answersLost = false } = {}) {
      const ahead = Date.now() - at(time) - 30_000;
      const told = [];
      server.mockImplementation(async (call, { body }) => {
        app.hearServerTime(Date.now() - ahead, 0);
        if (body) told.push(body.occurredAt.slice(11, 16));
        if (body && answersLost) throw new app.ApiError('offline');
        return me;
      });
      await jest.advanceTimersByTimeAsync(MINUTE);
      return told;
    },
  };
}

test('work done after the clock was set ahead is dated back, and work before it is not', async () => {
  const { work, stayAwake, sleepOrSetClock, reconnect } = await inADeadSpot();
  await stayAwake(10);
  await work();
  sleepOrSetClock(60);
  await stayAwake(10);
  await work();
  await stayAwake(100);
  expect(await reconnect('11:00')).toEqual(['09:10', '09:20']);
});

test('it is dated back through sleep and restarts, as far as the order of the work tells', async () => {
  const { work, restart, sleepOrSetClock, reconnect } = await inADeadSpot();
  sleepOrSetClock(20);
  await work();
  sleepOrSetClock(60);
  for (let stop = 0; stop < 3; stop++) {
    sleepOrSetClock(40);
    await restart();
    await work();
  }
  await restart();
  sleepOrSetClock(10);
  expect(await reconnect('11:30')).toEqual(['09:20', '10:00', '10:40', '11:20']);
});

test('so is work done while a clock was ahead that has been put right since', async () => {
  const { work, stayAwake, sleepOrSetClock, reconnect } = await inADeadSpot();
  await stayAwake(10);
  sleepOrSetClock(600);
  await work();
  sleepOrSetClock(-600);
  await stayAwake(20);
  expect(await reconnect('09:30')).toEqual(['09:10']);
});

test('a phone that only slept keeps its dates', async () => {
  const { work, sleepOrSetClock, reconnect } = await inADeadSpot();
  sleepOrSetClock(120);
  await work();
  sleepOrSetClock(60);
  expect(await reconnect('12:00')).toEqual(['11:00']);
});

test('a write that the server may have is repeated as it was, whatever the time turns out to be', async () => {
  const { work, sleepOrSetClock, reconnect } = await inADeadSpot();
  sleepOrSetClock(120);
  await work();
  expect(await reconnect('11:00', { answersLost: true })).toContain('11:00');
  sleepOrSetClock(5);
  expect(await reconnect('10:00')).toEqual(['11:00']);
});
