import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import { confirm, hideToast, useFeedbackStore } from '@/stores/feedback.store';
import { useOutboxStore } from '@/stores/outbox.store';
import { describeProblem } from './describe-problem';

async function tellOf(item: OutboxItem): Promise<void> {
  // It may still be saying "Saved".
  hideToast();
  const opens = await confirm({
    tone: 'danger',
    title: t('outbox.notSent'),
    message: `${item.label}\n${describeProblem(t, item)?.message ?? ''}`,
    action: t('outbox.open'),
  });
  if (opens) router.push('/outbox');
}

/** Tells at once of a write that did not go through. Behind another question, the banner does. */
export function useRefusalDialog(): void {
  useEffect(
    () =>
      useOutboxStore.subscribe(({ items, isShowing }, earlier) => {
        const isNews = ({ key }: OutboxItem) =>
          !earlier.items.some((known) => known.key === key && known.problem);
        const failed = items.find((item) => item.problem && isNews(item));
        if (failed && !isShowing && !useFeedbackStore.getState().dialog) void tellOf(failed);
      }),
    [],
  );
}
