import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, useIsWide } from '@/hooks/theme.hooks';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './IconButton';
import { FILL, Inline } from './Inline';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** A fixed height, for a list that changes as it is searched. */
  tall?: boolean;
}

/** A panel over the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children, tall }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.scrim, wide && styles.centred, { paddingTop: top }]}>
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            wide && styles.floating,
            { paddingBottom: SPACE.card + bottom },
          ]}
        >
          <Inline>
            <Text role="heading" variant="heading" color="strong" style={FILL}>
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Inline>
          {children}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </AboveKeyboard>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: SIZE.sheet,
    maxHeight: '88%',
    gap: SPACE.gap,
    paddingTop: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  tall: { height: '80%' },
  floating: { borderRadius: RADIUS.pill },
}));
