import type { Debtor } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, ProfileCard, Row, Tiles, type Tile } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { callPhone, messagePhone } from '@/utils/reach';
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
          detail={t('debts.phone')}
          control={
            <>
              <IconButton
                icon="message-square"
                label={t('debts.message', { name })}
                onPress={() => messagePhone(phone)}
              />
              <IconButton
                icon="phone"
                color="brand"
                label={t('debts.call', { name })}
                onPress={() => callPhone(phone)}
              />
            </>
          }
        />
      ) : null}
    </ProfileCard>
  );
}
