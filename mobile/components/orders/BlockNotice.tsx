import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import type * as en from '@/locales/en';

/** Explains a locked Claim or Deliver, and leads to the way out where there is one. */
export function BlockNotice({ block }: { block: keyof typeof en.orders.locks }) {
  const { t } = useTranslation();
  const message = block === 'cannot_handle_cash' ? t('orders.noCashRight') : t(`failures.${block}`);
  return (
    <Notice tone="warning" icon="lock" message={message}>
      {block === 'no_shift' && (
        <Button
          compact
          kind="secondary"
          icon="play"
          label={t('shifts.start')}
          onPress={() => router.push('/shift/start')}
        />
      )}
    </Notice>
  );
}
