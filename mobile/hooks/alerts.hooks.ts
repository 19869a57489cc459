import type { Alert } from '@tallyrun/contract';
import { alertsApi } from '@/services/alerts.api';
import { previewedAlerts } from '@/services/previews/alerts';
import { usePages } from './read.hooks';

const countUnread = (alerts: readonly Alert[]) => alerts.filter(({ read }) => !read).length;

export function useAlerts() {
  const { data, writes, ...list } = usePages(alertsApi.list());
  const items = previewedAlerts(writes, data?.items ?? []);
  return {
    ...list,
    data: data && { items, unread: data.unread - countUnread(data.items) + countUnread(items) },
  };
}

export const useAlertActions = () => alertsApi;
