import type { LedgerEntry } from '@tallyrun/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { categoryName } from '@/components/money/describe-row';
import {
  ActionBar,
  DetailHeader,
  HeroCard,
  Loaded,
  Notice,
  PendingPill,
  Screen,
  ScrollBody,
  Text,
} from '@/components/ui';
import { useFormat, useWorkplace } from '@/hooks/account.hooks';
import { useDeleteEntry, useEntry } from '@/hooks/ledger.hooks';
import type { Shown } from '@/services/outbox/preview';
import { confirm, toast } from '@/stores/feedback.store';
import { dotted } from '@/utils/format';
import { goBack } from '@/utils/go-back';
import { EntryLinks } from './EntryLinks';
import { ReceiptSection } from './ReceiptSection';

interface EntryProps {
  entry: Shown<LedgerEntry>;
}

export function EntryScreen() {
  const { t } = useTranslation();
  const read = useEntry(useLocalSearchParams<{ id: string }>().id);
  const title = read.data ? categoryName(t, read.data.category) : t('ledger.entry');
  return (
    <Screen header={<DetailHeader title={title} end={read.data?.pending && <PendingPill />} />}>
      <Loaded read={read}>
        {(entry) => (
          <>
            <EntryDetails entry={entry} />
            {entry.lock ? <LockedBar entry={entry} /> : <EditBar entry={entry} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function EntryDetails({ entry }: EntryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ScrollBody>
      <HeroCard label={t(`ledger.types.${entry.type}`)} figure={format.money(entry.amount)}>
        <Text color="onDeep">
          {dotted(
            format.day(entry.occurredAt),
            format.time(entry.occurredAt),
            entry.method && t(`money.methods.${entry.method}`),
          )}
        </Text>
      </HeroCard>
      {entry.late && <Notice tone="warning" icon="clock" message={t('ledger.late')} />}
      {entry.lock && (
        <Notice tone="neutral" icon="lock" message={t(`ledger.locks.${entry.lock}`)} />
      )}
      <EntryLinks entry={entry} />
      <ReceiptSection row={entry} />
    </ScrollBody>
  );
}

function EditBar({ entry }: EntryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const deleteEntry = useDeleteEntry();

  async function remove() {
    const sure = await confirm({
      tone: 'danger',
      icon: 'trash-2',
      title: t('ledger.deleteTitle'),
      message: t('ledger.deleteMessage', { amount: format.money(entry.amount) }),
      action: t('ledger.deleteEntry'),
    });
    if (!sure) return;
    await deleteEntry(entry);
    toast(t('ledger.deleted'));
    goBack();
  }

  return (
    <ActionBar
      other={{ label: t('common.delete'), kind: 'danger', onPress: remove }}
      main={{
        label: t('common.edit'),
        icon: 'edit-2',
        onPress: () => router.push(`/entry/${entry.id}/edit`),
      }}
    />
  );
}

const CORRECTED_AS: Partial<Record<LedgerEntry['eventKind'], string>> = {
  delivery: 'order',
  mileage: 'shift',
};

function LockedBar({ entry: { eventKind, eventId } }: EntryProps) {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  return (
    <ActionBar
      main={{
        label: t('ledger.correct'),
        icon: 'edit-3',
        kind: 'secondary',
        locked: !isOwner && t('ledger.ownerCorrects'),
        onPress: () => router.push(`/correction?${CORRECTED_AS[eventKind] ?? 'event'}=${eventId}`),
      }}
    />
  );
}
