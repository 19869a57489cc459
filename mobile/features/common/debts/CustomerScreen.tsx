import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StatementList } from '@/components/money/StatementList';
import { ActionBar, DetailHeader, IconButton, Screen, Text } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDebt, usePaymentBlock } from '@/hooks/debts.hooks';
import { CustomerCard } from './CustomerCard';

export function CustomerScreen() {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const { id } = useLocalSearchParams<{ id: string }>();
  const debt = useDebt(id);
  const block = usePaymentBlock();
  const edit = isOwner && debt.data && (
    <IconButton
      icon="edit-2"
      label={t('debts.editContact')}
      onPress={() => router.push(`/customer/${id}/edit`)}
    />
  );
  return (
    <Screen header={<DetailHeader title={t('common.customer')} end={edit} />}>
      <StatementList
        list={debt}
        holderId={id}
        above={({ customer, items, hasHistory }) => (
          <>
            <CustomerCard customer={customer} />
            {!hasHistory && items.length > 0 && (
              <Text variant="small" color="muted" center>
                {t('debts.olderLater')}
              </Text>
            )}
          </>
        )}
        empty={
          debt.data?.hasHistory
            ? {
                icon: 'file-text',
                title: t('debts.noHistoryTitle'),
                message: t(isOwner ? 'debts.noHistory' : 'debts.noOwnHistory'),
              }
            : {
                icon: 'wifi-off',
                tone: 'neutral',
                title: t('debts.historyNotSaved'),
                message: t('states.offline'),
              }
        }
      />
      {debt.data && (
        <ActionBar
          main={{
            label: t('debts.recordPayment'),
            icon: 'plus',
            locked: block && t(`debts.locks.${block}`),
            onPress: () => router.push(`/customer/${id}/payment`),
          }}
          other={
            isOwner && {
              label: t('debts.adjust'),
              onPress: () => router.push(`/customer/${id}/adjustment`),
            }
          }
        />
      )}
    </Screen>
  );
}
