import { add, leftInHand, type Member } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '@/components/navigation/open-link';
import {
  ActionBar,
  DetailHeader,
  Loaded,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  type RowProps,
} from '@/components/ui';
import { useFormat, useWorkplace } from '@/hooks/account.hooks';
import { useMember } from '@/hooks/members.hooks';
import { useOutboxCounts } from '@/hooks/outbox.hooks';
import { useDepart, type Way } from './depart';
import { OutboxRow } from './OutboxRow';

export const LeaveScreen = () => <DepartureScreen way="leave" />;
export const DeleteAccountScreen = () => <DepartureScreen way="delete" />;

function DepartureScreen({ way }: { way: Way }) {
  const { t } = useTranslation();
  const { member, company } = useWorkplace();
  return (
    <Screen header={<DetailHeader title={t(`me.${way}.title`)} subtitle={company.name} />}>
      <Loaded read={useMember(member.id)}>
        {(worker) => <Departure way={way} worker={worker} />}
      </Loaded>
    </Screen>
  );
}

function Departure({ way, worker }: { way: Way; worker: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { unsent } = useOutboxCounts();
  const depart = useDepart(way);
  const openLink = useOpenLink();
  const left = leftInHand(worker);
  const blocked = left.length + unsent > 0;
  const owed = add(worker.earningsOwed, Math.max(0, -worker.cashInHand));
  const rows = {
    cash: { icon: 'briefcase', value: format.money(worker.cashInHand), href: '/handoff/new' },
    goods: {
      icon: 'rotate-ccw',
      value: format.number(worker.goodsInHand),
      href: '/my-orders?view=goods',
    },
    orders: {
      icon: 'package',
      value: format.number(worker.activeOrders),
      href: '/my-orders?view=active',
    },
    shift: { icon: 'clock', value: undefined, href: `/shift/${worker.shift?.id ?? ''}/end` },
  } satisfies Record<string, Partial<RowProps> & { href: string }>;

  return (
    <>
      <ScrollBody>
        <Notice tone="danger" lead={t('me.forGood')} message={t(`me.${way}.message`)} />
        {owed > 0 && (
          <Notice tone="warning" message={t('me.stillOwed', { amount: format.money(owed) })} />
        )}
        {blocked ? (
          <>
            <SectionTitle>{t('me.firstSettle')}</SectionTitle>
            <RowGroup>
              {left.map((what) => (
                <Row
                  key={what}
                  icon={rows[what].icon}
                  tone="warning"
                  title={t(`me.settle.${what}`)}
                  value={rows[what].value}
                  onPress={() => openLink(rows[what].href)}
                />
              ))}
              {unsent > 0 && <OutboxRow />}
            </RowGroup>
          </>
        ) : (
          <Notice tone="success" message={t('me.nothingInHand')} />
        )}
      </ScrollBody>
      <ActionBar
        main={{
          kind: 'danger',
          label: t(`me.${way}.title`),
          locked: blocked && t('me.settleFirst'),
          onPress: depart,
        }}
      />
    </>
  );
}
