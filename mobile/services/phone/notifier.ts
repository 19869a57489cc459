import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { openFromNotification, type TappedNotification } from '@/stores/notification.store';
import type { Notifier } from '../device';

const channelId = 'alerts';

// Android asks for permission only once the app has a channel.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: t('alerts.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });

const permission = {
  async isUndecided() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return !granted && canAskAgain;
  },
  async ask() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },
};

function follow(response: Notifications.NotificationResponse | null): void {
  const { data } = response?.notification.request.content ?? {};
  const { memberId, link } = (data ?? {}) as Partial<TappedNotification>;
  if (memberId && link) openFromNotification({ memberId, link });
  Notifications.clearLastNotificationResponse();
}

/** The phone's own notifications. Nothing here asks for a push token. */
export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  Notifications.addNotificationResponseReceivedListener(follow);
  follow(Notifications.getLastNotificationResponse());

  // Asked with the first notification, when the reason for it is plain.
  let asked: Promise<void> | undefined;
  async function raise(request: Notifications.NotificationRequestInput): Promise<void> {
    await (asked ??= permission.ask().catch(() => undefined));
    await Notifications.scheduleNotificationAsync(request);
  }

  return {
    permission,
    notify: (memberId, { title, body, link }) =>
      raise({
        content: { title, body, sound: true, data: { memberId, link } },
        trigger: { channelId },
      }),
    schedule: (date, title, body) =>
      raise({
        content: { title, body },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
      }),
    cancelScheduled: Notifications.cancelAllScheduledNotificationsAsync,
    dismissShown: Notifications.dismissAllNotificationsAsync,
  };
}
