import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FILL, IconButton, Inline, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';

interface DarkModalProps {
  title: string;
  onClose: () => void;
  end?: ReactNode;
  children: ReactNode;
}

/** The full-screen frame of the camera and the photo viewer. */
export function DarkModal({ title, onClose, end, children }: DarkModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Inline style={styles.bar}>
          <IconButton bare icon="x" color="onDeep" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="heading" color="onDeep" numberOfLines={1} style={FILL}>
            {title}
          </Text>
          {end}
        </Inline>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.viewfinder },
  bar: { padding: SPACE.tight },
}));
