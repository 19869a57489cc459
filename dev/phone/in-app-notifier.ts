import type { Notifier } from '@/services/device';
import { timedReminders } from '@/services/phone/timed-reminders';
import { hideToast, toast } from '@/stores/feedback.store';

const show = (title: string, body: string) => toast(`${title}\n${body}`);

/** Shows as a toast what a phone would raise as a notification. */
export const inAppNotifier: Notifier = {
  ...timedReminders(show),
  notify: (_memberId, { title, body }) => show(title, body),
  dismissShown: hideToast,
};
