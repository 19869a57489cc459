import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeRow } from '@/components/money/describe-row';
import { orderName } from '@/components/orders/describe-order';
import { DetailHeader, EmptyState, Loaded, Screen } from '@/components/ui';
import { NotFoundScreen } from '@/features/common/shell/NotFoundScreen';
import { useWorkplace } from '@/hooks/account.hooks';
import { useEarnings } from '@/hooks/cash.hooks';
import { useCorrectables, useMoneyEvent, type ShownEvent } from '@/hooks/corrections.hooks';
import { useHandoff } from '@/hooks/handoffs.hooks';
import { useOrder } from '@/hooks/orders.hooks';
import type { Loadable } from '@/hooks/read.hooks';
import { useShift } from '@/hooks/shifts.hooks';
import type { Correctable } from '@/services/correctable';
import { dotted } from '@/utils/format';
import { CorrectionForm, type CorrectableValues } from './CorrectionForm';

type Link = Partial<Record<'order' | 'handoff' | 'shift' | 'event', string>>;

export function CorrectionScreen() {
  const { order, handoff, shift, event } = useLocalSearchParams<Link>();
  if (order) return <OfDelivery id={order} />;
  if (handoff) return <OfHandoff id={handoff} />;
  if (shift) return <OfShift id={shift} />;
  return event ? <OfEvent id={event} /> : <NotFoundScreen />;
}

function OfDelivery({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <Correcting
      read={useOrder(id)}
      nameOf={(order) => dotted(orderName(t, order), order.customer?.name)}
      mistakeOf={useCorrectables().delivery}
    />
  );
}

function OfHandoff({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <Correcting
      read={useHandoff(id)}
      nameOf={({ memberName }) => dotted(t('handoff.title'), memberName)}
      mistakeOf={useCorrectables().handoff}
    />
  );
}

function OfShift({ id }: { id: string }) {
  const { t } = useTranslation();
  const { company, format } = useWorkplace();
  const correctables = useCorrectables();
  return (
    <Correcting
      read={useShift(id)}
      nameOf={({ memberName, startedAt }) =>
        dotted(t('moneyEvent.shift'), memberName, format.day(startedAt))
      }
      mistakeOf={(shift) => correctables.shift(shift, company.currency)}
    />
  );
}

/** An event that has an order, a hand-off or a shift behind it is corrected through that record. */
function OfEvent({ id }: { id: string }) {
  const read = useMoneyEvent(id);
  const { kind, memberId, eventKind, orderId, shiftId } = read.data?.latest ?? {};
  if (eventKind === 'delivery' && orderId) return <OfDelivery id={orderId} />;
  if (eventKind === 'mileage' && shiftId) return <OfShift id={shiftId} />;
  if (eventKind === 'handoff') return <OfHandoff id={id} />;
  if (kind === 'payout' && memberId) return <OfPayout read={read} memberId={memberId} />;
  return <OfLine read={read} />;
}

function OfPayout({ read, memberId }: { read: Loadable<ShownEvent>; memberId: string }) {
  return <OfLine read={read} earningsOwed={useEarnings(memberId).data?.balance} />;
}

function OfLine({ read, earningsOwed }: { read: Loadable<ShownEvent>; earningsOwed?: number }) {
  const { t } = useTranslation();
  const correctables = useCorrectables();
  return (
    <Correcting
      read={read}
      nameOf={({ latest }) =>
        dotted(describeRow(t, latest).title, latest.customerName ?? latest.memberName)
      }
      mistakeOf={({ latest, takenBack }) => correctables.line(latest, takenBack, earningsOwed)}
    />
  );
}

interface CorrectingProps<Data, Values> {
  read: Loadable<Data>;
  nameOf: (data: Data) => string;
  mistakeOf: (data: Data) => Correctable<Values> | null;
}

function Correcting<Data, Values extends CorrectableValues>({
  read,
  nameOf,
  mistakeOf,
}: CorrectingProps<Data, Values>) {
  const { t } = useTranslation();
  const name = read.data === undefined ? '' : nameOf(read.data);
  return (
    <Screen header={<DetailHeader title={t('money.correction')} subtitle={name} />}>
      <Loaded read={read}>
        {(data) => {
          const mistake = mistakeOf(data);
          return mistake ? (
            <CorrectionForm mistake={mistake} name={name} />
          ) : (
            <EmptyState
              icon="edit-3"
              title={t('corrections.nothingTitle')}
              message={t('corrections.nothing')}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
