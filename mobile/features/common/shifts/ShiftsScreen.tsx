import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TransportBadge } from '@/components/TransportIcon';
import { Chips, DetailHeader, Row, Screen, Text } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useWorkplace } from '@/hooks/account.hooks';
import { useShifts } from '@/hooks/shifts.hooks';
import type { ShownShift } from '@/services/previews/shifts';
import { dotted } from '@/utils/format';
import { timeSpanOf } from './describe-shift';
import { ShiftPill } from './ShiftPill';

const VIEWS = ['all', 'open', 'closed'] as const;

export function ShiftsScreen() {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const { memberId, vehicleId } = useLocalSearchParams<{ memberId?: string; vehicleId?: string }>();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const shifts = useShifts({ memberId, vehicleId, status: view === 'all' ? undefined : view });
  const newest = shifts.data?.items[0];
  const header = (
    <DetailHeader
      title={t('shifts.title')}
      subtitle={dotted(memberId && newest?.memberName, vehicleId && newest?.vehiclePlate)}
    >
      {isOwner && (
        <Chips
          label={t('shifts.title')}
          options={VIEWS.map((value) => ({ value, label: t(`shifts.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        list={shifts}
        as="rows"
        sectionOf={(shift) => format.day(shift.startedAt)}
        renderItem={(shift) => <ShiftRow shift={shift} />}
        empty={{
          icon: 'clock',
          title: t('shifts.emptyTitle'),
          message: t(isOwner ? 'shifts.emptyForOwner' : 'shifts.empty'),
          action: !isOwner && {
            label: t('shifts.start'),
            onPress: () => router.push('/shift/start'),
          },
        }}
      />
    </Screen>
  );
}

function ShiftRow({ shift }: { shift: ShownShift }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const { summary } = shift;
  const hours = timeSpanOf(t, format, shift);
  const setting = dotted(isOwner && hours, shift.vehiclePlate ?? t('transports.foot'));
  const work =
    summary &&
    dotted(
      summary.deliveries > 0 && t('units.deliveries', { count: summary.deliveries }),
      summary.km > 0 && format.km(summary.km),
    );
  const settled = shift.status === 'closed' && !shift.pending && !shift.correction;
  return (
    <Row
      picture={<TransportBadge transport={shift.transport} />}
      title={isOwner ? shift.memberName : hours}
      detail={[setting, work].filter(Boolean).join('\n')}
      value={summary ? format.money(summary.profit) : undefined}
      pill={
        settled ? (
          <Text variant="small" color="muted">
            {t('money.effects.profit')}
          </Text>
        ) : (
          <ShiftPill shift={shift} />
        )
      }
      chevron={false}
      onPress={() => router.push(`/shift/${shift.id}`)}
    />
  );
}
