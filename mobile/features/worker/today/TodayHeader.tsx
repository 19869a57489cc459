import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AlertsBell } from '@/components/alerts/AlertsBell';
import { Button, TabHeader } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';
import { dotted } from '@/utils/format';

export function TodayHeader() {
  const { t } = useTranslation();
  const format = useFormat();
  const shift = useOpenShift();
  return (
    <TabHeader
      title={t('tabs.today')}
      subtitle={dotted(
        shift === null && t('today.noShift'),
        shift && t(`transports.${shift.transport}`),
        shift && t('today.onShiftSince', { time: format.moment(shift.startedAt) }),
      )}
      end={
        <>
          <AlertsBell />
          {shift && (
            <Button
              compact
              kind="secondary"
              label={t('today.endShift')}
              onPress={() => router.push(`/shift/${shift.id}/end`)}
            />
          )}
        </>
      }
    />
  );
}
