import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SearchBox, Tiles, type ButtonProps } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useWorkplace } from '@/hooks/account.hooks';
import { useCustomerSearch, useDebts } from '@/hooks/debts.hooks';
import { MoneyHeader } from '../money/MoneyHeader';
import { DebtorRow } from './DebtorRow';

export function DebtsScreen() {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const [typed, setTyped] = useState('');
  const words = typed.trim();
  const add: ButtonProps = {
    label: t('debts.newCustomer'),
    icon: 'plus',
    onPress: () => router.push('/customer/new'),
  };
  const header = (
    <MoneyHeader view="debts" end={isOwner && <Button compact {...add} label={t('common.add')} />}>
      {isOwner && <SearchBox label={t('debts.search')} value={typed} onChange={setTyped} />}
    </MoneyHeader>
  );
  return (
    <Screen header={header}>
      {words ? <Found words={words} add={add} /> : <Debtors add={add} />}
    </Screen>
  );
}

function Debtors({ add }: { add: ButtonProps }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  return (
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
      sectionOf={({ balance }) => t(balance > 0 ? 'debts.owing' : 'debts.notOwing')}
      renderItem={(debtor) => <DebtorRow debtor={debtor} />}
      empty={{
        icon: 'smile',
        title: t('debts.emptyTitle'),
        message: t(isOwner ? 'debts.empty' : 'debts.emptyForWorker'),
        action: isOwner && add,
      }}
    />
  );
}

function Found({ words, add }: { words: string; add: ButtonProps }) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useCustomerSearch(words)}
      as="rows"
      renderItem={(customer) => <DebtorRow debtor={customer} />}
      empty={{
        icon: 'search',
        title: t('debts.notFoundTitle'),
        message: t('debts.notFound'),
        action: add,
      }}
    />
  );
}
