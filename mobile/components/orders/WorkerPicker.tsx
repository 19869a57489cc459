import type { Member } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Avatar, PickerSheet, type Option } from '@/components/ui';
import { useWorkers } from '@/hooks/members.hooks';
import { confirm } from '@/stores/feedback.store';
import { dotted, sentences } from '@/utils/format';

/** What is about to be handed out. */
export interface Load {
  count: number;
  collectsCash: boolean;
}

interface WorkerPickerProps {
  load: Load;
  /** Who has it now. Null is the pool. */
  value?: string | null;
  onPick: (worker: Member | null) => unknown;
  onClose: () => void;
}

export const onShiftFirst = (a: Member, b: Member) =>
  Number(b.shift !== null) - Number(a.shift !== null);

const optionFor = (t: TFunction, worker: Member): Option<string> => ({
  value: worker.id,
  label: worker.name,
  picture: <Avatar name={worker.name} />,
  disabled: worker.status !== 'active',
  detail:
    worker.status === 'active'
      ? dotted(
          t(worker.shift ? 'team.sections.onShift' : 'team.sections.offShift'),
          t('orders.load', { active: worker.activeOrders, limit: worker.maxActiveOrders }),
          !worker.canHandleCash && t('assigning.noCash'),
        )
      : t('team.sections.suspended'),
});

function warningsFor(t: TFunction, worker: Member, load: Load): string {
  const { name, maxActiveOrders: limit } = worker;
  const count = worker.activeOrders + load.count;
  return sentences(
    count > limit && t('assigning.pastLimit', { name, count, limit }),
    load.collectsCash && !worker.canHandleCash && t('assigning.cashWarning', { name }),
  );
}

/** Chooses the pool or a worker, with those on shift first. A doubtful choice is confirmed. */
export function WorkerPicker({ load, value, onPick, onClose }: WorkerPickerProps) {
  const { t } = useTranslation();
  const workers = (useWorkers().data?.items ?? [])
    .filter((worker) => worker.status !== 'former')
    .sort(onShiftFirst);

  async function pick(id: string | null) {
    const worker = workers.find((candidate) => candidate.id === id);
    if (!worker) return onPick(null);
    const message = id === value ? '' : warningsFor(t, worker, load);
    const agreed =
      message === '' ||
      (await confirm({
        tone: 'warning',
        title: t('assigning.confirmTitle', { name: worker.name }),
        message,
        action: t('assigning.anyway'),
      }));
    return agreed && onPick(worker);
  }

  return (
    <PickerSheet<string | null>
      label={t('assigning.title')}
      options={[
        { value: null, label: t('assigning.pool'), detail: t('assigning.poolHint'), icon: 'inbox' },
        ...workers.map((worker) => optionFor(t, worker)),
      ]}
      value={value}
      onChange={pick}
      onClose={onClose}
    />
  );
}
