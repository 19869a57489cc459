import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TransportBadge } from '@/components/TransportIcon';
import { Row, RowGroup } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import type { ShownShift } from '@/services/previews/shifts';
import { dotted } from '@/utils/format';
import { timeSpanOf, readingsOf } from './describe-shift';

/** When a shift ran, and on what. */
export function ShiftFacts({ shift }: { shift: ShownShift }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const { summary, vehicleId } = shift;
  return (
    <RowGroup>
      <Row
        icon="clock"
        title={timeSpanOf(t, format, shift)}
        detail={format.day(shift.startedAt)}
        value={summary ? format.duration(summary.hours * 3600) : undefined}
      />
      <Row
        picture={<TransportBadge transport={shift.transport} />}
        title={dotted(t(`transports.${shift.transport}`), shift.vehiclePlate)}
        detail={readingsOf(t, format, shift.correction ?? shift)}
        value={summary?.km ? format.km(summary.km) : undefined}
        onPress={isOwner && vehicleId ? () => router.push(`/vehicle/${vehicleId}`) : undefined}
      />
    </RowGroup>
  );
}
