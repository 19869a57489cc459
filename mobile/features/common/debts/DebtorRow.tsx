import type { Debtor } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, PendingPill, Pill, Row } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import type { Shown } from '@/services/outbox/preview';
import { addressOf, ageOf } from './describe-debt';

export function DebtorRow({ debtor }: { debtor: Shown<Debtor> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const age = ageOf(t, format, debtor);
  return (
    <Row
      picture={<Avatar name={debtor.name} />}
      title={debtor.name}
      detail={addressOf(debtor)}
      value={format.money(debtor.balance)}
      valueColor={debtor.balance < 0 ? 'brand' : 'strong'}
      pill={debtor.pending ? <PendingPill /> : age && <Pill {...age} />}
      chevron={false}
      onPress={() => router.push(`/customer/${debtor.id}`)}
    />
  );
}
