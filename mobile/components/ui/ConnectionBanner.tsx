import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { READABLE, SIZE, SPACE } from '@/constants/theme';
import { useOutboxCounts } from '@/hooks/outbox.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { useColors } from '@/hooks/theme.hooks';
import { Icon } from './Icon';
import { FILL, Inline } from './Inline';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Says when the phone is offline or holds work that the server does not have. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const online = useOnline();
  const { unsent: count, needAttention, retrying } = useOutboxCounts();
  if (!online)
    return (
      <Banner
        icon="wifi-off"
        message={count > 0 ? t('banner.offlineWaiting', { count }) : t('banner.offline')}
      />
    );
  if (needAttention > 0)
    return (
      <Banner icon="alert-triangle" message={t('banner.attention', { count: needAttention })} />
    );
  return retrying ? <Banner icon="upload-cloud" message={t('banner.sending', { count })} /> : null;
}

function Banner({
  icon,
  message,
}: {
  icon: 'wifi-off' | 'alert-triangle' | 'upload-cloud';
  message: string;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const opens = usePathname() !== '/outbox';
  const [ground, ink] =
    icon === 'alert-triangle'
      ? (['dangerTint', 'danger'] as const)
      : (['inverse', 'onInverse'] as const);
  return (
    <Touchable
      disabled={!opens}
      onPress={() => router.push('/outbox')}
      style={{ backgroundColor: colors[ground] }}
    >
      <Inline style={[READABLE, styles.line]}>
        <Icon name={icon} color={ink} size={16} />
        <Text aria-live="polite" variant="label" color={ink} style={FILL}>
          {message}
        </Text>
        {opens && (
          <Text variant="label" color={ink}>
            {t('banner.view')}
          </Text>
        )}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: SIZE.touch, paddingHorizontal: SPACE.gutter, paddingVertical: 4 },
});
