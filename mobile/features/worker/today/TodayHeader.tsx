import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, TabHeader } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';

export function TodayHeader() {
  const { t } = useTranslation();
  const format = useFormat();
  const shift = useOpenShift();
  if (!shift) {
    const subtitle = shift === null ? t('today.noShift') : undefined;
    return <TabHeader title={t('tabs.today')} subtitle={subtitle} />;
  }
  return (
    <TabHeader
      title={t('tabs.today')}
      subtitle={t('today.onShiftSince', { time: format.moment(shift.startedAt) })}
      end={
        <Button
          compact
          kind="secondary"
          label={t('today.endShift')}
          onPress={() => router.push(`/shift/${shift.id}/end`)}
        />
      }
    />
  );
}
