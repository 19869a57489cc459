import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Button, Card, FILL, Inline, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useWorkplace } from '@/hooks/account.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import { shareText } from '@/services/share-text';
import { toast } from '@/stores/feedback.store';

/** The company's invite code, for the owner. */
export function InviteCodeCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name: company, inviteCode: code } = useWorkplace().company;
  if (code === null) return null;

  const copy = async () => {
    if (await setStringAsync(code)) toast(t('invite.copied'));
  };

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="cardTitle" color="strong">
        {t('invite.title')}
      </Text>
      <Text color="muted">{t('invite.help')}</Text>
      <Text selectable variant="title" color="brand" center style={styles.code}>
        {code}
      </Text>
      <Inline>
        <Button
          compact
          kind="secondary"
          icon="copy"
          label={t('invite.copy')}
          onPress={copy}
          style={FILL}
        />
        <Button
          compact
          icon="share-2"
          label={t('invite.share')}
          onPress={() => shareText(t('invite.message', { company, code }))}
          style={FILL}
        />
      </Inline>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  code: {
    marginVertical: 4,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    letterSpacing: 8,
    backgroundColor: colors.brandTint,
  },
}));
