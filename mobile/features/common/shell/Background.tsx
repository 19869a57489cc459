import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ALERT_LOOKS } from '@/components/alerts/alert-looks';
import { describeAlert } from '@/components/alerts/describe-alert';
import { useOpenLink } from '@/components/navigation/open-link';
import { useRefusalDialog } from '@/features/common/outbox/refusal-dialog';
import { useWorkplace } from '@/hooks/account.hooks';
import { useAlerts } from '@/hooks/alerts.hooks';
import { useLiveChanges } from '@/hooks/live.hooks';
import { useNotificationTaps, useVehicleReminders } from '@/hooks/notifications.hooks';
import { useHandoffsKeptOffline, useKeptOffline } from '@/hooks/offline.hooks';
import { useShiftTracking } from '@/hooks/tracking.hooks';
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
  useNotificationTaps(useOpenLink());
  useRefusalDialog();
  useHandoffsKeptOffline();
  return useWorkplace().isOwner ? null : <KeptOffline />;
}

function KeptOffline() {
  useKeptOffline();
  return null;
}
