import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CashHolderRow } from '@/components/money/CashHolderRow';
import { Button, RowGroup, Screen, SectionTitle, Touchable } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { HandoffRow } from '@/features/common/cash/HandoffRow';
import { MoneyHeader } from '@/features/common/money/MoneyHeader';
import { useFormat } from '@/hooks/account.hooks';
import { useCompanyCash } from '@/hooks/cash.hooks';
import { dotted } from '@/utils/format';
import { DeskHero } from './DeskHero';
import { TransferShortcuts } from './TransferShortcuts';

export function CashDeskScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const cash = useCompanyCash();
  const history = (
    <Button
      compact
      kind="secondary"
      icon="archive"
      label={t('handoff.past')}
      onPress={() => router.push('/handoffs')}
    />
  );
  return (
    <Screen header={<MoneyHeader view="cash" end={history} />}>
      <PagedList
        list={cash}
        as="rows"
        above={({ desk, toCount, held, items }) => (
          <>
            <Touchable
              aria-label={dotted(t('cash.inDesk'), format.money(desk))}
              onPress={() => router.push('/desk')}
            >
              <DeskHero balance={desk} link={t('cash.seeMovements')} />
            </Touchable>
            <TransferShortcuts />
            {toCount.length > 0 && (
              <>
                <SectionTitle>{t('cash.waiting')}</SectionTitle>
                <RowGroup>
                  {toCount.map((handoff) => (
                    <HandoffRow key={handoff.id} handoff={handoff} named />
                  ))}
                </RowGroup>
              </>
            )}
            {items.length > 0 && (
              <SectionTitle>{dotted(t('cash.held'), format.money(held))}</SectionTitle>
            )}
          </>
        )}
        renderItem={(worker) => (
          <CashHolderRow worker={worker} onPress={() => router.push(`/cash/${worker.id}`)} />
        )}
        empty={{
          icon: 'users',
          title: t('team.emptyTitle'),
          message: t('cash.noWorkers'),
          action: {
            label: t('cash.invite'),
            icon: 'user-plus',
            onPress: () => router.navigate('/team'),
          },
        }}
      />
    </Screen>
  );
}
