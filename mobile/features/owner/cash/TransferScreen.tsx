import { TRANSFER_KINDS } from '@tallyrun/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailHeader, EmptyState, Loaded, Screen } from '@/components/ui';
import { useCompanyCash } from '@/hooks/cash.hooks';
import { TransferForm } from './TransferForm';

export function TransferScreen() {
  const { t } = useTranslation();
  const link = useLocalSearchParams<{ kind?: string; memberId?: string }>();
  const kind = TRANSFER_KINDS.find((known) => known === link.kind) ?? 'float';
  const goesToWorker = kind === 'float' || kind === 'payout';
  return (
    <Screen
      header={
        <DetailHeader
          title={t(`transfer.kinds.${kind}.name`)}
          subtitle={t(`transfer.kinds.${kind}.about`)}
        />
      }
    >
      <Loaded read={useCompanyCash()}>
        {({ desk, items }) =>
          goesToWorker && items.length === 0 ? (
            <EmptyState
              icon="users"
              title={t('team.emptyTitle')}
              message={t('cash.noWorkers')}
              action={{
                label: t('cash.invite'),
                icon: 'user-plus',
                onPress: () => router.dismissTo('/team'),
              }}
            />
          ) : (
            <TransferForm
              kind={kind}
              desk={desk}
              workers={goesToWorker ? items : null}
              memberId={link.memberId}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
