import { useTranslation } from 'react-i18next';
import { callPhone, messagePhone } from '@/utils/reach';
import { IconButton, Inline } from './ui';

export function ContactButtons({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation();
  return (
    <Inline gap={0}>
      <IconButton
        icon="message-circle"
        label={t('common.message', { name })}
        onPress={() => messagePhone(phone)}
      />
      <IconButton
        icon="phone"
        label={t('common.call', { name })}
        onPress={() => callPhone(phone)}
      />
    </Inline>
  );
}
