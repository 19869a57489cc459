import type { Alert } from '@tallyrun/contract';
import { alertsApi } from '@/services/alerts.api';
import { previewedList } from '@/services/outbox/preview';
import { usePages } from './read.hooks';

const countUnread = (alerts: readonly Alert[]) => alerts.filter(({ read }) => !read).length;

export function useAlerts() {
  const { data, writes, ...list } = usePages(alertsApi.list());
  const items = previewedList(writes, 'alert', data?.items ?? []);
  return {
    ...list,
    data: data && { items, unread: data.unread - countUnread(data.items) + countUnread(items) },
  };
}

export const useAlertActions = () => alertsApi;
