import { useIsFocused } from '@react-navigation/native';
import type { Alert } from '@tallyrun/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertRow } from '@/components/alerts/AlertRow';
import { Button, DetailHeader, Notice, Screen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useWorkplace } from '@/hooks/account.hooks';
import { useAlertActions, useAlerts } from '@/hooks/alerts.hooks';
import { useAllowNotifications } from '@/hooks/notifications.hooks';
import { showFailure } from '@/utils/show-failure';

/** Marks alerts as read once they are on screen. Gives those that were new during this visit. */
function useReading(alerts: readonly Alert[] = []): readonly string[] {
  const actions = useAlertActions();
  const focused = useIsFocused();
  const [visit, setVisit] = useState({ ids: [] as string[], latest: [] as Alert[] });
  const arrived = alerts.filter(({ id, read }) => !read && !visit.ids.includes(id));
  if (focused && arrived.length > 0)
    setVisit({ ids: [...visit.ids, ...arrived.map(({ id }) => id)], latest: arrived });

  useEffect(() => {
    if (visit.latest.length > 0) actions.markRead(visit.latest).catch(showFailure);
  }, [actions, visit]);
  return visit.ids;
}

export function AlertsScreen() {
  const { t } = useTranslation();
  const { format, member } = useWorkplace();
  const list = useAlerts();
  const allow = useAllowNotifications();
  const newIds = useReading(list.data?.items);
  return (
    <Screen header={<DetailHeader title={t('alerts.title')} />}>
      <PagedList
        as="rows"
        list={list}
        above={
          allow &&
          (() => (
            <Notice tone="info" icon="bell" message={t('alerts.allowHelp')}>
              <Button compact kind="secondary" label={t('alerts.allow')} onPress={allow} />
            </Notice>
          ))
        }
        sectionOf={(alert) => format.day(alert.createdAt)}
        renderItem={(alert) => <AlertRow alert={alert} unread={newIds.includes(alert.id)} />}
        empty={{
          icon: 'bell',
          title: t('alerts.emptyTitle'),
          message: t(`alerts.empty.${member.role}`),
        }}
      />
    </Screen>
  );
}
