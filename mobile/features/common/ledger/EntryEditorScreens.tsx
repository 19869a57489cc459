import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailHeader, EmptyState, Loaded, Screen } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';
import { useEntry } from '@/hooks/ledger.hooks';
import { useToday } from '@/hooks/today.hooks';
import { EntryForm } from './EntryForm';

export function NewEntryScreen() {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  return (
    <Screen header={<DetailHeader title={t('ledger.newEntry')} />}>
      {isOwner ? <EntryForm /> : <FormOnShift />}
    </Screen>
  );
}

function FormOnShift() {
  const { t } = useTranslation();
  const openShift = { ...useToday(), data: useOpenShift() };
  return (
    <Loaded read={openShift}>
      {(shift) =>
        shift ? (
          <EntryForm />
        ) : (
          <EmptyState
            icon="clock"
            title={t('ledger.needsShiftTitle')}
            message={t('ledger.needsShift')}
            action={{ label: t('shifts.start'), onPress: () => router.push('/shift/start') }}
          />
        )
      }
    </Loaded>
  );
}

export function EditEntryScreen() {
  const { t } = useTranslation();
  const entry = useEntry(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen header={<DetailHeader title={t('ledger.editEntry')} />}>
      <Loaded read={entry}>{(data) => <EntryForm entry={data} />}</Loaded>
    </Screen>
  );
}
