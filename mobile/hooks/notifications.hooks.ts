import { useEffect, useState } from 'react';
import { device } from '@/services/device';
import { scheduleReminders } from '@/services/notifications';
import { useNotificationStore } from '@/stores/notification.store';
import { useWorkplace } from './account.hooks';
import { useVehicles } from './vehicles.hooks';

export function useVehicleReminders(): void {
  const { isOwner, format } = useWorkplace();
  const vehicles = useVehicles().data?.items;
  useEffect(() => {
    if (isOwner && vehicles) void scheduleReminders(vehicles, format);
  }, [isOwner, vehicles, format]);
}

/** Opens what a tapped notification is about, if it was meant for this member. */
export function useNotificationTaps(openLink: (link: string) => void): void {
  const memberId = useWorkplace().member.id;
  const tapped = useNotificationStore((state) => state.tapped);
  useEffect(() => {
    if (!tapped) return;
    useNotificationStore.setState({ tapped: null });
    if (tapped.memberId === memberId) openLink(tapped.link);
  }, [tapped, memberId, openLink]);
}

/** Asks the device for permission. Undefined once the user has decided. */
export function useAllowNotifications(): (() => Promise<void>) | undefined {
  const { permission } = device().notifier;
  const [undecided, setUndecided] = useState(false);
  useEffect(() => {
    void Promise.resolve(permission?.isUndecided() ?? false).then(setUndecided);
  }, [permission]);
  if (!permission || !undecided) return undefined;
  return async () => {
    await permission.ask();
    setUndecided(await permission.isUndecided());
  };
}
