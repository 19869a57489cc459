import { openFromNotification } from '@/stores/notification.store';
import type { Notifier } from '../device';
import { timedReminders } from './timed-reminders';

const currentPermission = () => ('Notification' in window ? Notification.permission : 'denied');

/** The browser's notifications, for as long as a tab is open. */
export function createNotifier(): Notifier {
  const shown = new Set<Notification>();

  function show(title: string, body: string, onTap?: () => void): void {
    if (currentPermission() !== 'granted') return;
    // The tag makes one notification of what several tabs raise.
    const notification = new Notification(title, { body, tag: title + body });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      onTap?.();
    };
  }

  return {
    ...timedReminders(show),
    permission: {
      isUndecided: () => currentPermission() === 'default',
      ask: () => Notification.requestPermission(),
    },
    notify: (memberId, { title, body, link }) =>
      show(title, body, () => openFromNotification({ memberId, link })),
    dismissShown() {
      for (const notification of shown) notification.close();
    },
  };
}
