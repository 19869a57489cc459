import type { CashHandoff, Membership } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StatementList } from '@/components/money/StatementList';
import { ActionBar, Row, RowGroup } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useCashStatement, useEarnings } from '@/hooks/cash.hooks';
import { usePendingHandoffOf } from '@/hooks/handoffs.hooks';
import { CashHero } from './CashHero';
import { HandoffRow } from './HandoffRow';

/** One worker's cash in hand and the rows behind it, as they and the owner both see it. */
export function CashStatement({ worker: { id, cashLimit } }: { worker: Membership }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const statement = useCashStatement(id);
  const earnings = useEarnings(id).data;
  const handoff = usePendingHandoffOf(id);
  const cash = statement.data?.balance;
  const Actions = isOwner ? OwnerActions : OwnActions;
  return (
    <>
      <StatementList
        list={statement}
        holderId={id}
        above={({ balance }) => (
          <>
            <CashHero cash={balance} limit={cashLimit} />
            <RowGroup>
              {handoff && <HandoffRow handoff={handoff} />}
              <Row
                icon="archive"
                tone="info"
                title={t('handoff.past')}
                detail={t('handoff.pastDetail')}
                onPress={() => router.push(`/handoffs?memberId=${id}`)}
              />
              <Row
                icon="award"
                title={t(isOwner ? 'earnings.title' : 'money.myEarnings')}
                detail={t('earnings.keptApart')}
                value={earnings && format.money(earnings.balance)}
                onPress={() => router.push(`/earnings/${id}`)}
              />
            </RowGroup>
          </>
        )}
        empty={{ icon: 'briefcase', title: t('cash.emptyTitle'), message: t('cash.empty') }}
      />
      {cash !== undefined && <Actions workerId={id} cash={cash} handoff={handoff} />}
    </>
  );
}

interface ActionsProps {
  workerId: string;
  cash: number;
  /** The one that waits to be counted. */
  handoff: CashHandoff | undefined;
}

const openHandoff = ({ workerId, handoff }: ActionsProps) =>
  router.push(handoff ? `/handoff/${handoff.id}` : `/handoff/new?memberId=${workerId}`);

function OwnerActions(props: ActionsProps) {
  const { t } = useTranslation();
  return (
    <ActionBar
      main={{ label: t('handoff.count'), icon: 'briefcase', onPress: () => openHandoff(props) }}
      other={{
        label: t(props.cash < 0 ? 'cash.repay' : 'cash.giveFloat'),
        onPress: () => router.push(`/transfer?kind=float&memberId=${props.workerId}`),
      }}
    />
  );
}

function OwnActions(props: ActionsProps) {
  const { t } = useTranslation();
  const { cash, handoff } = props;
  return (
    <ActionBar
      main={{
        label: t(handoff ? 'handoff.view' : 'handoff.handOff'),
        icon: 'briefcase',
        locked: !handoff && cash <= 0 && t('handoff.noCash'),
        onPress: () => openHandoff(props),
      }}
    />
  );
}
