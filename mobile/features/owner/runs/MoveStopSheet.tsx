import { isUnfinished, type RunDetail, type RunStop } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '@/components/ui';
import { useRunActions } from '@/hooks/runs.hooks';

interface MoveStopSheetProps {
  run: RunDetail;
  stop: RunStop;
  onClose: () => void;
}

/** Offers the place of every other unfinished stop. */
export function MoveStopSheet({ run, stop, onClose }: MoveStopSheetProps) {
  const { t } = useTranslation();
  const { moveStop } = useRunActions();
  const options = run.stops
    .filter((other) => isUnfinished(other) && other.id !== stop.id)
    .map(({ stop: place, address }) => {
      const earlier = (place ?? 0) < (stop.stop ?? 0);
      return {
        value: place ?? 0,
        label: t(earlier ? 'runs.before' : 'runs.after', { stop: place }),
        detail: address,
        icon: earlier ? 'arrow-up' : 'arrow-down',
      } as const;
    });
  return (
    <PickerSheet<number>
      label={t('runs.moveStop', { stop: stop.stop })}
      options={options}
      value={undefined}
      onChange={(to) => moveStop(run, stop, to)}
      onClose={onClose}
    />
  );
}
