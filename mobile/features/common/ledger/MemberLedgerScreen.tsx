import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailHeader, IconButton, Screen } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useMember } from '@/hooks/members.hooks';
import { FilteredLedger } from './FilteredLedger';
import { LedgerFilters } from './LedgerFilters';

export function MemberLedgerScreen() {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const { memberId, shiftId } = useLocalSearchParams<{ memberId: string; shiftId?: string }>();
  const member = useMember(memberId).data;
  const credit = isOwner && member?.role === 'worker' && (
    <IconButton
      icon="gift"
      label={t('ledger.creditEarning')}
      onPress={() => router.push(`/entry/new?type=earning&memberId=${memberId}`)}
    />
  );
  const header = (
    <DetailHeader
      title={t(shiftId ? 'ledger.ofShift' : 'money.views.ledger')}
      subtitle={member?.name}
      end={credit}
    >
      {member && <LedgerFilters />}
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <FilteredLedger />
    </Screen>
  );
}
