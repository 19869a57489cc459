import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, PagedList, PendingPill, Row, Screen, Tiles } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDebts } from '@/hooks/debts.hooks';
import { MoneyHeader } from '../money/MoneyHeader';

export function DebtsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen header={<MoneyHeader view="debts" />}>
      <PagedList
        list={useDebts()}
        as="rows"
        above={({ totals }) => (
          <Tiles
            tiles={[
              { label: t('debts.owed'), figure: format.money(totals.owed), tone: 'warning' },
              { label: t('debts.inCredit'), figure: format.money(totals.credit), tone: 'brand' },
            ]}
          />
        )}
        renderItem={(debtor) => (
          <Row
            picture={<Avatar name={debtor.name} />}
            title={debtor.name}
            detail={debtor.address}
            value={format.money(debtor.balance)}
            pill={debtor.pending && <PendingPill />}
            onPress={() => router.push(`/customer/${debtor.id}`)}
          />
        )}
        empty={{ icon: 'smile', title: t('debts.emptyTitle'), message: t('debts.empty') }}
      />
    </Screen>
  );
}
