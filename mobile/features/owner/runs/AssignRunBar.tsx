import { isUnfinished, type Member, type RunDetail } from '@tallyrun/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WorkerPicker } from '@/components/orders/WorkerPicker';
import { ActionBar } from '@/components/ui';
import { useRunActions } from '@/hooks/runs.hooks';
import { toast } from '@/stores/feedback.store';

/** Hands the whole run, or what is left of it, to a worker or the pool. */
export function AssignRunBar({ run }: { run: RunDetail }) {
  const { t } = useTranslation();
  const { assign } = useRunActions();
  const [picking, setPicking] = useState(false);
  const left = run.stops.filter(isUnfinished);
  const count = left.length;
  if (count === 0) return null;

  async function handOver(worker: Member | null) {
    await assign(run, worker);
    toast(
      worker ? t('runs.nowWith', { count, name: worker.name }) : t('runs.nowInPool', { count }),
    );
  }

  const whole = t(run.assigneeId ? 'runs.reassign' : 'runs.assign');
  const label = count < run.stopCount ? t('runs.moveRemaining', { count }) : whole;
  return (
    <>
      <ActionBar main={{ label, icon: 'user-check', onPress: () => setPicking(true) }} />
      {picking && (
        <WorkerPicker
          load={{ count, collectsCash: left.some((stop) => stop.amountToCollect > 0) }}
          value={run.assigneeId}
          onPick={handOver}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
