import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  DetailHeader,
  Loaded,
  Notice,
  Screen,
  ScrollBody,
} from '@/components/ui';
import { useFormat, useWorkplace } from '@/hooks/account.hooks';
import { usePendingHandoffOf } from '@/hooks/handoffs.hooks';
import { useShift } from '@/hooks/shifts.hooks';
import { useToday } from '@/hooks/today.hooks';
import type { ShownShift } from '@/services/previews/shifts';
import { dotted } from '@/utils/format';
import { readingsOf } from './describe-shift';
import { ShiftFacts } from './ShiftFacts';
import { ShiftPill } from './ShiftPill';
import { ShiftHeadline, ShiftSum } from './ShiftTotals';

export function ShiftScreen() {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const read = useShift(useLocalSearchParams<{ id: string }>().id);
  const { data } = read;
  const header = (
    <DetailHeader
      title={t('shifts.summary')}
      subtitle={data && dotted(isOwner && data.memberName, format.day(data.startedAt))}
      end={data && <ShiftPill shift={data} />}
    />
  );
  return (
    <Screen header={header}>
      <Loaded read={read}>
        {(shift) => (
          <>
            <ScrollBody onRefresh={shift.pending ? undefined : read.refetch}>
              {shift.summary && <ShiftHeadline summary={shift.summary} />}
              <ShiftRemarks shift={shift} />
              <ShiftFacts shift={shift} />
              {shift.summary && <ShiftSum summary={shift.summary} />}
              {!shift.pending && (
                <Button
                  compact
                  kind="secondary"
                  icon="list"
                  label={t('shifts.entries')}
                  onPress={() => router.push(`/ledger/${shift.memberId}?shiftId=${shift.id}`)}
                />
              )}
            </ScrollBody>
            <ShiftActions shift={shift} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function ShiftRemarks({ shift }: { shift: ShownShift }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { correction, odometerGap, status, closedBy } = shift;
  return (
    <>
      {!shift.summary && <Notice tone="neutral" icon="wifi-off" message={t('shifts.noTotals')} />}
      {status === 'closed' && closedBy !== shift.memberId && (
        <Notice
          tone="info"
          message={t(closedBy ? 'shifts.closedByOwner' : 'shifts.closedByNext')}
        />
      )}
      {odometerGap !== 0 && !correction && (
        <Notice
          tone="warning"
          message={t(odometerGap > 0 ? 'shifts.gapAbove' : 'shifts.gapBelow', {
            km: format.km(Math.abs(odometerGap)),
          })}
        />
      )}
      {correction && (
        <Notice
          tone="info"
          icon="edit-3"
          lead={t('shifts.correctedFrom', { readings: readingsOf(t, format, shift) })}
          message={correction.reason}
        />
      )}
    </>
  );
}

function ShiftActions({ shift: { id, status, odoStart, pending } }: { shift: ShownShift }) {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  if (status === 'open') {
    const label = t(isOwner ? 'shifts.close' : 'shifts.end');
    return <ActionBar main={{ label, onPress: () => router.push(`/shift/${id}/end`) }} />;
  }
  if (!isOwner) return <HandOffBar />;
  if (odoStart === null || pending) return null;
  const onPress = () => router.push(`/correction?shift=${id}`);
  return (
    <ActionBar main={{ label: t('shifts.correct'), icon: 'edit-3', kind: 'secondary', onPress }} />
  );
}

function HandOffBar() {
  const { t } = useTranslation();
  const { format, member } = useWorkplace();
  const cash = useToday().data?.cashInHand ?? 0;
  const waiting = usePendingHandoffOf(member.id);
  if (cash <= 0 && !waiting) return null;
  const label = waiting ? t('handoff.view') : t('shifts.handOff', { amount: format.money(cash) });
  const onPress = () => router.push(`/handoff/${waiting?.id ?? 'new'}`);
  return <ActionBar main={{ label, icon: 'briefcase', onPress }} />;
}
