import type { Notifier } from '../device';

// A timer that is set for longer goes off at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Scheduling for a notifier that lasts only as long as the app is open. */
export function timedReminders(
  show: (title: string, body: string) => unknown,
): Pick<Notifier, 'schedule' | 'cancelScheduled'> {
  const timers: ReturnType<typeof setTimeout>[] = [];
  return {
    schedule(at, title, body) {
      const wait = at.getTime() - Date.now();
      if (wait <= LONGEST_TIMER_MS) timers.push(setTimeout(() => show(title, body), wait));
    },
    cancelScheduled() {
      for (const timer of timers.splice(0)) clearTimeout(timer);
    },
  };
}
