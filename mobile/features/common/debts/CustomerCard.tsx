import type { Debtor } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { ContactButtons } from '@/components/ContactButtons';
import { Avatar, ProfileCard, Row, Tiles, type Tile } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { addressOf, ageOf } from './describe-debt';

export function CustomerCard({ customer }: { customer: Debtor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, phone, balance } = customer;
  const age = ageOf(t, format, customer);
  const tiles: Tile[] = [
    {
      label: t(balance < 0 ? 'debts.inCredit' : 'debts.owes'),
      figure: format.money(Math.abs(balance)),
      tone: balance > 0 ? 'warning' : 'brand',
    },
    ...(age ? [{ label: t('debts.age'), figure: age.label, tone: age.tone }] : []),
  ];
  return (
    <ProfileCard picture={<Avatar large name={name} />} name={name} detail={addressOf(customer)}>
      <Tiles tiles={tiles} />
      {phone ? (
        <Row
          title={phone}
          detail={t('common.phone')}
          control={<ContactButtons name={name} phone={phone} />}
        />
      ) : null}
    </ProfileCard>
  );
}
