import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MoneyRowItem } from '@/components/money/MoneyRowItem';
import {
  ActionBar,
  Avatar,
  DetailHeader,
  PagedList,
  ProfileCard,
  Screen,
  Tiles,
} from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDebt } from '@/hooks/debts.hooks';

export function CustomerScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const debt = useDebt(id);
  return (
    <Screen header={<DetailHeader title={t('debts.customer')} />}>
      <PagedList
        list={debt}
        as="rows"
        above={({ customer, balance }) => (
          <ProfileCard
            picture={<Avatar large name={customer.name} />}
            name={customer.name}
            detail={customer.address}
          >
            <Tiles
              tiles={[
                {
                  label: t(balance < 0 ? 'debts.inCredit' : 'debts.owes'),
                  figure: format.money(Math.abs(balance)),
                  tone: balance > 0 ? 'warning' : 'brand',
                },
              ]}
            />
          </ProfileCard>
        )}
        sectionOf={(row) => format.day(row.occurredAt)}
        renderItem={(row) => <MoneyRowItem row={row} change={row.change} valueColor="strong" />}
        empty={{
          icon: 'file-text',
          title: t('debts.noHistoryTitle'),
          message: t('debts.noHistory'),
        }}
      />
      {debt.data && (
        <ActionBar
          main={{
            label: t('debts.recordPayment'),
            icon: 'plus',
            onPress: () => router.push(`/customer/${id}/payment`),
          }}
        />
      )}
    </Screen>
  );
}
