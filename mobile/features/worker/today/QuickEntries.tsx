import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, FILL, Inline } from '@/components/ui';

/** Opens the entry form on the right side. Fares are a taxi's main work, so there they stand out. */
export function QuickEntries({ taxi }: { taxi?: boolean }) {
  const { t } = useTranslation();
  return (
    <Inline>
      <Button
        compact
        kind="secondary"
        label={t('today.addExpense')}
        onPress={() => router.push('/entry/new?type=expense')}
        style={FILL}
      />
      <Button
        compact
        kind={taxi ? 'primary' : 'secondary'}
        label={t(taxi ? 'today.addFare' : 'today.addIncome')}
        onPress={() => router.push('/entry/new?type=income')}
        style={FILL}
      />
    </Inline>
  );
}
