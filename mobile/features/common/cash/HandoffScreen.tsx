import type { HandoffStatus } from '@tallyrun/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  DetailHeader,
  Loaded,
  Notice,
  PendingPill,
  Pill,
  Screen,
  ScrollBody,
} from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useWorkplace } from '@/hooks/account.hooks';
import { useHandoff, type OpenedHandoff } from '@/hooks/handoffs.hooks';
import { dotted } from '@/utils/format';
import { CancelHandoffButton } from './CancelHandoffButton';
import { CountForm } from './CountForm';
import { CountResult } from './CountResult';
import { AlsoCheck, ExpectedLines } from './HandoffEvidence';

const STATUS_TONES: Record<HandoffStatus, Tone> = {
  pending: 'warning',
  confirmed: 'success',
  cancelled: 'neutral',
};

export function HandoffScreen() {
  const { isOwner } = useWorkplace();
  const read = useHandoff(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen header={<HandoffHeader handoff={read.data} />}>
      <Loaded read={read}>
        {(handoff) => {
          if (handoff.counted !== null)
            return <CountResult handoff={{ ...handoff, counted: handoff.counted }} />;
          const Body = isOwner && handoff.status === 'pending' ? CountForm : Uncounted;
          return <Body handoff={handoff} onRefresh={read.refetch} />;
        }}
      </Loaded>
    </Screen>
  );
}

function HandoffHeader({ handoff }: { handoff: OpenedHandoff | undefined }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  if (!handoff) return <DetailHeader title={t('handoff.title')} />;
  const { status, memberName, createdAt } = handoff;
  return (
    <DetailHeader
      title={t(isOwner && status === 'pending' ? 'handoff.count' : 'handoff.title')}
      subtitle={dotted(t('handoff.from', { name: memberName }), format.moment(createdAt))}
      end={
        handoff.pending ? (
          <PendingPill />
        ) : (
          <Pill tone={STATUS_TONES[status]} label={t(`handoff.statuses.${status}`)} />
        )
      }
    />
  );
}

/** A hand-off that its worker is waiting on, or that was cancelled. */
function Uncounted({ handoff, onRefresh }: { handoff: OpenedHandoff; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const waiting = handoff.status === 'pending';
  return (
    <ScrollBody onRefresh={onRefresh}>
      {waiting ? (
        <Notice
          tone="warning"
          icon="clock"
          lead={t('handoff.waitingLead')}
          message={t('handoff.waiting')}
        />
      ) : (
        <Notice tone="neutral" icon="slash" message={t('handoff.wasCancelled')} />
      )}
      <ExpectedLines evidence={handoff.evidence} expected={handoff.expected} />
      {waiting && <AlsoCheck evidence={handoff.evidence} />}
      {waiting && <CancelHandoffButton handoff={handoff} />}
    </ScrollBody>
  );
}
