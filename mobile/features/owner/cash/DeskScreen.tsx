import { useTranslation } from 'react-i18next';
import { StatementList } from '@/components/money/StatementList';
import { DetailHeader, Screen } from '@/components/ui';
import { useDesk } from '@/hooks/cash.hooks';
import { DeskHero } from './DeskHero';
import { TransferShortcuts } from './TransferShortcuts';

export function DeskScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('cash.movements')} />}>
      <StatementList
        list={useDesk()}
        above={({ balance }) => (
          <>
            <DeskHero balance={balance} />
            <TransferShortcuts />
          </>
        )}
        empty={{ icon: 'inbox', title: t('cash.emptyDeskTitle'), message: t('cash.emptyDesk') }}
      />
    </Screen>
  );
}
