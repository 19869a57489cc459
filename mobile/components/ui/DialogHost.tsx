import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import { useFeedbackStore } from '@/stores/feedback.store';
import { buzz } from '@/utils/haptics';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import { IconBadge } from './IconBadge';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

/** Shows what `ask` and `confirm` ask. */
export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useFeedbackStore((feedback) => feedback.dialog);
  useEffect(() => {
    if (dialog) buzz(dialog.tone);
  }, [dialog]);
  if (!dialog) return null;

  const { title, message, tone = 'brand', icon = TONE_ICONS[tone], choices } = dialog;
  const mainKind = tone === 'danger' ? 'danger' : 'primary';
  const dismiss = () => dialog.answer(null);
  return (
    <DialogLayer title={title} onDismiss={dismiss}>
      <ScrollView
        contentContainerStyle={styles.scrim}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View style={styles.dialog}>
          <View style={styles.words}>
            <IconBadge large icon={icon} tone={tone} />
            <Text role="heading" variant="heading" color="strong" center>
              {title}
            </Text>
            {message ? (
              <Text color="muted" center>
                {message}
              </Text>
            ) : null}
          </View>
          {choices.map(({ value, label }, index) => (
            <Button
              key={value}
              compact
              label={label}
              kind={index === 0 ? mainKind : 'secondary'}
              onPress={() => dialog.answer(value)}
            />
          ))}
          <Button
            compact
            kind={choices.length > 1 ? 'link' : 'secondary'}
            label={t(choices.length > 0 ? 'common.notNow' : 'common.ok')}
            onPress={dismiss}
          />
        </View>
      </ScrollView>
    </DialogLayer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACE.tight,
    padding: 24,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { alignItems: 'center', gap: SPACE.tight, marginBottom: SPACE.gap },
}));
