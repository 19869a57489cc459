import {
  isUnfinished,
  pinOf,
  TRANSPORTS,
  type RunDetail,
  type Transport,
} from '@tallyrun/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TransportBadge } from '@/components/TransportIcon';
import { Button, FILL, Inline, Notice, PickerSheet } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import { useWorkers } from '@/hooks/members.hooks';
import { useRunActions } from '@/hooks/runs.hooks';
import { ask, toast } from '@/stores/feedback.store';
import { SplitSheet } from './SplitSheet';

/** "Best order" and "Split". Both wait for the server's answer. */
export function PlanButtons({ run }: { run: RunDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useRunActions();
  const workers = useWorkers().data?.items ?? [];
  const [sheet, setSheet] = useState<'transport' | 'split' | null>(null);
  const [planning, setPlanning] = useState(false);
  const close = () => setSheet(null);

  const left = run.stops.filter(isUnfinished);
  const onShift = workers.some((worker) => worker.id === run.assigneeId && worker.shift);

  function whilePlanning<Answer>(plan: Promise<Answer>): Promise<Answer> {
    setPlanning(true);
    return plan.finally(() => setPlanning(false));
  }

  async function optimise(transport?: Transport) {
    const result = await whilePlanning(actions.optimise(run.id, transport));
    if (result.secondsAfter === result.secondsBefore) {
      toast(t('runs.alreadyBest'));
      return;
    }
    void ask({
      tone: 'success',
      icon: 'zap',
      title: t('runs.saves', { time: format.duration(result.secondsBefore - result.secondsAfter) }),
      message: t('runs.savesDetail', {
        after: format.distance(result.metersAfter),
        before: format.distance(result.metersBefore),
        time: format.duration(result.secondsAfter),
      }),
      choices: [],
    });
  }

  async function split(assigneeIds: string[]) {
    close();
    const { runs } = await whilePlanning(actions.split(run.id, assigneeIds));
    void ask({
      tone: 'success',
      icon: 'git-branch',
      title: t('runs.splitDone', { parts: runs.length }),
      message: runs
        .map((part) => t('runs.share', { name: part.assigneeName, count: part.unfinished }))
        .join('\n'),
      choices: [],
    });
  }

  if (left.length < 2) return null;
  if (planning) return <Notice tone="brand" icon="zap" message={t('runs.planning')} />;
  return (
    <Inline gap={SPACE.gap}>
      {left.filter(pinOf).length > 1 && (
        <Button
          compact
          kind="secondary"
          icon="zap"
          label={t('runs.bestOrder')}
          onPress={onShift ? () => optimise() : () => setSheet('transport')}
          style={FILL}
        />
      )}
      <Button
        compact
        kind="secondary"
        icon="git-branch"
        label={t('runs.split')}
        onPress={() => setSheet('split')}
        style={FILL}
      />
      {sheet === 'transport' && (
        <PickerSheet<Transport>
          label={t('runs.whichTransport')}
          options={TRANSPORTS.map((value) => ({
            value,
            label: t(`transports.${value}`),
            picture: <TransportBadge transport={value} />,
          }))}
          value={undefined}
          onChange={optimise}
          onClose={close}
        />
      )}
      {sheet === 'split' && (
        <SplitSheet
          stops={left}
          workers={workers}
          firstId={run.assigneeId}
          onSplit={split}
          onClose={close}
        />
      )}
    </Inline>
  );
}
