import { MOST_RUN_PARTS, type Member, type RunStop } from '@tallyrun/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { onShiftFirst } from '@/components/orders/WorkerPicker';
import { Avatar, Button, Notice, Sheet, SwitchRow, Text } from '@/components/ui';
import { dotted, sentences } from '@/utils/format';

interface SplitSheetProps {
  stops: RunStop[];
  workers: Member[];
  /** The run's own worker, who starts out chosen. */
  firstId: string | null;
  onSplit: (assigneeIds: string[]) => Promise<void>;
  onClose: () => void;
}

export function SplitSheet({ stops, workers, firstId, onSplit, onClose }: SplitSheetProps) {
  const { t } = useTranslation();
  const [ids, setIds] = useState([firstId]);
  const available = workers.filter((worker) => worker.status === 'active').sort(onShiftFirst);
  const chosen = available.filter((worker) => ids.includes(worker.id));
  const each = Math.ceil(stops.length / Math.max(2, chosen.length));
  const tooMany = chosen.length > Math.min(stops.length, MOST_RUN_PARTS);

  const names = (some: Member[]) => some.map(({ name }) => name).join(', ');
  const heldNow = ({ id }: Member) =>
    stops.filter((stop) => stop.assigneeId === id && stop.status !== 'draft').length;
  const pastLimit = chosen.filter(
    (worker) => worker.activeOrders - heldNow(worker) + each > worker.maxActiveOrders,
  );
  const noCash = stops.some((stop) => stop.amountToCollect > 0)
    ? chosen.filter((worker) => !worker.canHandleCash)
    : [];
  const warning = sentences(
    pastLimit.length > 0 && t('runs.pastLimit', { names: names(pastLimit) }),
    noCash.length > 0 && t('runs.noCash', { names: names(noCash) }),
  );

  return (
    <Sheet title={t('runs.splitTitle')} onClose={onClose}>
      <Text color="muted">
        {t(available.length < 2 ? 'runs.splitNeedsTeam' : 'runs.splitHint')}
      </Text>
      <FlatList
        data={available}
        keyExtractor={(worker) => worker.id}
        renderItem={({ item: { id, name, shift, activeOrders, maxActiveOrders } }) => (
          <SwitchRow
            picture={<Avatar name={name} />}
            title={name}
            detail={dotted(
              t(shift ? 'team.sections.onShift' : 'team.sections.offShift'),
              t('orders.load', { active: activeOrders, limit: maxActiveOrders }),
            )}
            on={ids.includes(id)}
            onChange={(on) => setIds(on ? [...ids, id] : ids.filter((other) => other !== id))}
          />
        )}
      />
      {chosen.length > 1 && warning !== '' && <Notice tone="warning" message={warning} />}
      <Button
        icon="git-branch"
        label={t('runs.splitAction', { parts: chosen.length, each })}
        locked={chosen.length < 2 ? t('runs.chooseTwo') : tooMany && t('runs.tooManyParts')}
        onPress={() => onSplit(chosen.map(({ id }) => id))}
      />
    </Sheet>
  );
}
