import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ALERT_LOOKS } from '@/components/alerts/alert-looks';
import { describeAlert } from '@/components/alerts/describe-alert';
import { useWorkplace } from '@/hooks/account.hooks';
import { useAlerts } from '@/hooks/alerts.hooks';
import { useOpenShift } from '@/hooks/author.hooks';
import { useLedger } from '@/hooks/ledger.hooks';
import { useLiveChanges } from '@/hooks/live.hooks';
import { useNotificationTaps, useVehicleReminders } from '@/hooks/notifications.hooks';
import { useOrdersInHand } from '@/hooks/orders.hooks';
import { useShift, useShifts } from '@/hooks/shifts.hooks';
import { useMoneyKeptOffline } from '@/hooks/today.hooks';
import { useShiftTracking } from '@/hooks/tracking.hooks';
import { useVehicles } from '@/hooks/vehicles.hooks';
import { notifyOnce } from '@/services/notifications';

function useAlertNotifications(): void {
  const { t } = useTranslation();
  const { member, format } = useWorkplace();
  const alerts = useAlerts().data?.items;
  useEffect(() => {
    const unread = alerts?.filter(({ read }) => !read) ?? [];
    const messages = unread.map((alert) => {
      const { title, detail } = describeAlert(alert, format, t);
      return { id: alert.id, title, body: detail, link: ALERT_LOOKS[alert.kind].link(alert) };
    });
    if (messages.length > 0) void notifyOnce(member.id, messages);
  }, [alerts, member.id, format, t]);
}

/** What goes on for a member whichever screen is showing. */
export function Background() {
  useLiveChanges();
  useShiftTracking();
  useAlertNotifications();
  useVehicleReminders();
  useNotificationTaps();
  return useWorkplace().isOwner ? null : <FieldReads />;
}

/** What a worker needs when the signal goes. Read here, it is always current. */
function FieldReads() {
  useOrdersInHand();
  useMoneyKeptOffline();
  useLedger();
  useShifts();
  useShift(useOpenShift()?.id);
  useVehicles();
  return null;
}
