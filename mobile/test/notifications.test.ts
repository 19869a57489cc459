import { t } from 'i18next';
import '@/locales/i18n';
import { clearNotifications, notifyOnce, scheduleReminders } from '@/services/notifications';
import { createFormat } from '@/utils/format';
import { provideTestDevice } from './support/test-device';

const format = createFormat({
  locale: 'en-GB',
  currency: 'EUR',
  timezone: 'Europe/Berlin',
  companyDate: '2027-03-10',
  t,
});
const alert = (id) => ({ id, title: `Alert ${id}`, body: '', link: '/' });

test('each alert reaches the notifier once, and a pile of them as one message', async () => {
  const { notifier } = provideTestDevice();
  await Promise.all([notifyOnce('ana', [alert('a')]), notifyOnce('ana', [alert('b'), alert('a')])]);
  await notifyOnce('ana', [...'fedcba'].map(alert));
  expect(notifier.notify.mock.calls).toMatchObject([
    ['ana', { title: 'Alert a' }],
    ['ana', { title: 'Alert b' }],
    ['ana', { title: '4 new alerts', link: '/alerts' }],
  ]);
});

test('vehicle reminders are scheduled once, 14 days ahead, and cancelled at sign-out', async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 8) });
  const { notifier } = provideTestDevice();
  const van = { plate: 'AC TR 204', insuranceUntil: '2027-03-24', nextServiceAt: '2027-03-23' };
  await scheduleReminders([van, { ...van, archived: true }], format);
  await scheduleReminders([{ ...van, mileage: 1050 }], format);
  expect(notifier.schedule.mock.calls).toEqual([
    [new Date(2027, 2, 10, 9), 'Insurance ends in 14 days', 'AC TR 204 · 24 Mar 2027'],
  ]);

  notifier.cancelScheduled.mockClear();
  await clearNotifications();
  expect(notifier.cancelScheduled).toHaveBeenCalled();
  expect(notifier.dismissShown).toHaveBeenCalled();
});
