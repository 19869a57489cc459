import { router, useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeRow } from '@/components/money/describe-row';
import { EffectLines } from '@/components/money/EffectLines';
import { ZoomablePhoto } from '@/components/photo/ZoomablePhoto';
import {
  ActionBar,
  DetailHeader,
  Loaded,
  Pill,
  Screen,
  ScrollBody,
  SectionTitle,
} from '@/components/ui';
import { RADIUS } from '@/constants/theme';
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
            <Receipt row={event.latest} />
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

function Receipt({ row: { eventKind, localFile, receiptKey } }: { row: ShownEvent['latest'] }) {
  const { t } = useTranslation();
  if (eventKind !== 'entry' || !(localFile ?? receiptKey)) return null;
  return (
    <>
      <SectionTitle>{t('moneyEvent.receipt')}</SectionTitle>
      <ZoomablePhoto
        label={t('moneyEvent.receipt')}
        localFile={localFile}
        fileKey={receiptKey}
        style={styles.receipt}
      />
    </>
  );
}

const styles = StyleSheet.create({ receipt: { height: 200, borderRadius: RADIUS.card } });
