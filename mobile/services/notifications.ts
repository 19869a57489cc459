import AsyncStorage from '@react-native-async-storage/async-storage';
import { VEHICLE_NOTICE_DAYS, type Vehicle } from '@tallyrun/contract';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { dotted, type Format } from '@/utils/format';
import { takeTurns } from '@/utils/take-turns';
import { device, type Message, type Notifier } from './device';

const REMINDER_HOUR = 9;
// iOS keeps 64 scheduled notifications for an app.
const MOST_REMINDERS = 60;
const MOST_AT_ONCE = 3;
const MOST_REMEMBERED = 500;

const inTurn = takeTurns();

/** In order, so that nothing is raised twice or scheduled after a sign-out. */
function withNotifier(act: (notifier: Notifier) => Promise<void>): Promise<unknown> {
  // The device may refuse a notification. The alert is in the app's own list all the same.
  return inTurn(() => act(device().notifier)).catch(() => undefined);
}

/** Passes on those of a member's alerts that this device has not passed on before. */
export const notifyOnce = (memberId: string, alerts: readonly (Message & { id: string })[]) =>
  withNotifier(async (notifier) => {
    const key = `notified:${memberId}`;
    const known = (await AsyncStorage.getItem(key))?.split(',') ?? [];
    const fresh = alerts.slice(0, MOST_REMEMBERED).filter(({ id }) => !known.includes(id));
    const [newest] = fresh;
    if (!newest) return;
    const ids = [...fresh.map(({ id }) => id), ...known];
    await AsyncStorage.setItem(key, ids.slice(0, MOST_REMEMBERED).join());

    const title = t('alerts.several', { total: fresh.length });
    const messages =
      fresh.length > MOST_AT_ONCE ? [{ title, body: newest.title, link: '/alerts' }] : fresh;
    for (const message of messages) await notifier.notify(memberId, message);
  });

function remindersFor({ plate, insuranceUntil, nextServiceAt }: Vehicle, format: Format) {
  const span = t('units.days', { count: VEHICLE_NOTICE_DAYS });
  return [
    { date: insuranceUntil, title: t('deadlines.insurance_due.ahead', { span }) },
    { date: nextServiceAt, title: t('deadlines.service_due.ahead', { span }) },
  ].flatMap(({ date, title }) => {
    if (date === null) return [];
    const at = dayjs(date).subtract(VEHICLE_NOTICE_DAYS, 'day').hour(REMINDER_HOUR).valueOf();
    return at > Date.now() ? { at, title, body: dotted(plate, format.date(date)) } : [];
  });
}

let scheduledPlan: string | null = null;

/** Replaces the scheduled reminders with those of these vehicles. They fire with the app closed. */
export const scheduleReminders = (vehicles: readonly Vehicle[], format: Format) =>
  withNotifier(async (notifier) => {
    const reminders = vehicles
      .flatMap((vehicle) => (vehicle.archived ? [] : remindersFor(vehicle, format)))
      .sort((a, b) => a.at - b.at)
      .slice(0, MOST_REMINDERS);
    // Vehicles change with every shift, and their dates seldom.
    const plan = JSON.stringify(reminders);
    if (plan === scheduledPlan) return;
    scheduledPlan = null;
    await notifier.cancelScheduled();
    for (const { at, title, body } of reminders) await notifier.schedule(new Date(at), title, body);
    scheduledPlan = plan;
  });

/** Leaves nothing of an account in the device's notifications. */
export const clearNotifications = () =>
  withNotifier(async (notifier) => {
    scheduledPlan = null;
    await notifier.cancelScheduled();
    await notifier.dismissShown();
  });
