import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable, type IconName } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Action } from '@/hooks/action.hooks';
import { themedStyles } from '@/hooks/theme.hooks';

interface AttachTileProps {
  icon: IconName;
  addLabel: string;
  /** In place of "Optional". */
  hint?: string;
  removeLabel: string;
  onAdd: Action;
  onRemove: Action;
  /** What is attached. Without it, the tile is the button that adds one. */
  children?: ReactNode;
}

/** The dashed place for an optional photo or signature. */
export function AttachTile({
  icon,
  addLabel,
  hint,
  removeLabel,
  onAdd,
  onRemove,
  children,
}: AttachTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (children) {
    return (
      <View style={[styles.tile, styles.filled]}>
        {children}
        <View style={styles.remove}>
          <IconButton icon="trash-2" label={removeLabel} onPress={onRemove} />
        </View>
      </View>
    );
  }
  return (
    <Touchable aria-label={addLabel} onPress={onAdd} style={[styles.tile, styles.empty]}>
      <Icon name={icon} size={26} color="brand" />
      <Text variant="label" color="brand" center>
        {addLabel}
      </Text>
      <Text variant="tag" color="muted">
        {hint ?? t('common.optional')}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    minHeight: 128,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Any wider, a photo would be cropped to a strip.
  filled: { maxWidth: 400 },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: SPACE.tight,
    borderStyle: 'dashed',
  },
  remove: { position: 'absolute', top: 2, right: 2 },
}));
