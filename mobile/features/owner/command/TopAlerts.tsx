import type { Alert, AlertKind } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AlertRow } from '@/components/alerts/AlertRow';
import { Button, RowGroup } from '@/components/ui';

const MOST_SHOWN = 3;

/** Someone is waiting on these, or money is at risk. */
const URGENT: readonly AlertKind[] = [
  'held_delivery',
  'handoff_pending',
  'cash_limit',
  'member_joined',
];

const urgencyOf = ({ kind }: Alert) => Number(URGENT.includes(kind));

export function TopAlerts({ alerts }: { alerts: readonly Alert[] }) {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;
  const shown = [...alerts].sort((a, b) => urgencyOf(b) - urgencyOf(a)).slice(0, MOST_SHOWN);
  return (
    <RowGroup>
      {shown.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {alerts.length > shown.length && (
        <Button
          compact
          kind="link"
          label={t('command.allAlerts')}
          onPress={() => router.push('/alerts')}
        />
      )}
    </RowGroup>
  );
}
