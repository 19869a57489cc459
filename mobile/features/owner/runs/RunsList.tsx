import type { Run } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FILL, Icon, Inline, Text } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useFormat } from '@/hooks/account.hooks';
import { useRuns } from '@/hooks/runs.hooks';
import type { Shown } from '@/services/outbox/preview';
import { dotted } from '@/utils/format';
import { RunPill } from './RunPill';
import { RunProgress } from './RunProgress';

export function RunsList() {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useRuns()}
      as="cards"
      renderItem={(run) => <RunCard run={run} />}
      empty={{
        icon: 'map',
        title: t('runs.emptyTitle'),
        message: t('runs.empty'),
        action: {
          label: t('runs.import'),
          icon: 'upload',
          onPress: () => router.push('/order/new?side=many'),
        },
      }}
    />
  );
}

function RunCard({ run }: { run: Shown<Run> }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={() => router.push(`/run/${run.id}`)}>
      <Inline>
        <View style={FILL}>
          <Text variant="cardTitle" color="strong" numberOfLines={2}>
            {run.name}
          </Text>
          <Text color="muted" numberOfLines={2}>
            {dotted(run.assigneeName ?? t('assigning.pool'), format.moment(run.createdAt))}
          </Text>
        </View>
        <RunPill run={run} />
      </Inline>
      <RunProgress run={run} />
      {run.flagged > 0 && (
        <Inline>
          <Icon name="alert-circle" color="warning" size={16} />
          <Text variant="label" color="warning" style={FILL}>
            {t('runs.flagged', { count: run.flagged })}
          </Text>
        </Inline>
      )}
    </Card>
  );
}
