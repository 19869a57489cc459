import { router, useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { describeRow } from '@/components/money/describe-row';
import { EffectLines } from '@/components/money/EffectLines';
import {
  ActionBar,
  DetailHeader,
  Loaded,
  Pill,
  Screen,
  ScrollBody,
  SectionTitle,
} from '@/components/ui';
import { ReceiptSection } from '@/features/common/ledger/ReceiptSection';
import { useWorkplace } from '@/hooks/account.hooks';
import { useMoneyEvent, type ShownEvent } from '@/hooks/corrections.hooks';
import { EventHistory } from './EventHistory';
import { EventLinks } from './EventLinks';

function titleOf(t: TFunction, { latest }: ShownEvent): string {
  if (latest.eventKind === 'delivery') return t('moneyEvent.delivery');
  return latest.eventKind === 'handoff' ? t('handoff.title') : describeRow(t, latest).title;
}

export function MoneyEventScreen() {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useMoneyEvent(id);
  const header = (
    <DetailHeader
      title={read.data ? titleOf(t, read.data) : t('tabs.money')}
      subtitle={read.data?.latest.memberName}
      end={read.data?.takenBack && <Pill label={t('moneyEvent.takenBack')} />}
    />
  );
  return (
    <Screen header={header}>
      <Loaded read={read}>
        {(event) => (
          <ScrollBody onRefresh={read.refetch}>
            <EventHistory rows={event.rows} />
            <SectionTitle>{t('moneyEvent.effect')}</SectionTitle>
            <EffectLines lines={event.rows} otherwise={t('moneyEvent.noEffect')} />
            {event.latest.eventKind === 'entry' && <ReceiptSection row={event.latest} />}
            <EventLinks event={event} />
          </ScrollBody>
        )}
      </Loaded>
      {isOwner && read.data && (
        <ActionBar
          main={{
            label: t('corrections.correct'),
            icon: 'edit-3',
            onPress: () => router.push(`/correction?event=${id}`),
          }}
        />
      )}
    </Screen>
  );
}
