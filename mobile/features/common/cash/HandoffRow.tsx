import type { CashHandoff } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, PendingPill, Pill, Row } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import type { Shown } from '@/services/outbox/preview';
import { dotted } from '@/utils/format';
import { outcomeOf } from './count-outcome';

/** `named` is for a list that holds the hand-offs of several workers. */
export function HandoffRow({ handoff, named }: { handoff: Shown<CashHandoff>; named?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { expected, counted, difference } = handoff.correction ?? handoff;
  return (
    <Row
      picture={named ? <Avatar name={handoff.memberName} /> : undefined}
      icon={counted === null ? 'clock' : 'briefcase'}
      tone={counted === null ? 'warning' : 'info'}
      title={named ? handoff.memberName : t('handoff.title')}
      detail={dotted(
        format.moment(handoff.createdAt),
        handoff.correction && t('handoff.wasCorrected'),
      )}
      value={format.money(counted ?? expected)}
      pill={handoff.pending ? <PendingPill /> : <DifferencePill difference={difference} />}
      onPress={() => router.push(`/handoff/${handoff.id}`)}
    />
  );
}

function DifferencePill({ difference }: { difference: number | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (difference === null) return <Pill tone="warning" label={t('handoff.statuses.pending')} />;
  const { name, tone } = outcomeOf(difference);
  return (
    <Pill
      tone={tone}
      label={t(`handoff.outcomes.${name}.pill`, { amount: format.money(Math.abs(difference)) })}
    />
  );
}
