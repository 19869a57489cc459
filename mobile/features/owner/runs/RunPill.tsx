import type { Run } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { PendingPill, Pill } from '@/components/ui';
import type { Shown } from '@/services/outbox/preview';

export function RunPill({ run }: { run: Shown<Run> }) {
  const { t } = useTranslation();
  if (run.pending) return <PendingPill />;
  if (run.stopCount === 0) return <Pill label={t('runs.cancelled')} />;
  if (run.unfinished === 0) return <Pill tone="success" label={t('runs.finished')} />;
  if (run.locating > 0) return <Pill label={t('orders.locating')} />;
  if (run.unfinished < run.stopCount) return <Pill tone="info" label={t('runs.underWay')} />;
  if (run.assigneeId) return <Pill tone="info" label={t('runs.assigned')} />;
  return <Pill tone="brand" label={t('orders.statuses.open')} />;
}
