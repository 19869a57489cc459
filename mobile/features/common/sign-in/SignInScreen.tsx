import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { AboveKeyboard, Card, Logo, PageTitle, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useLaterScreens } from '@/features/later/later';
import { themedStyles, useColors, useScheme } from '@/hooks/theme.hooks';
import { device } from '@/services/device';
import { CodeForm } from './CodeForm';
import { IdentityForm } from './IdentityForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [identity, setIdentity] = useState<string | null>(null);
  const sky =
    useScheme() === 'dark'
      ? ([colors.page, colors.deepEnd] as const)
      : ([colors.brandTint, colors.bright] as const);
  const { SignInAside } = device();
  useLaterScreens(true);

  return (
    <AboveKeyboard style={styles.page}>
      <PageTitle title={t('signIn.title')} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <LinearGradient
          colors={sky}
          start={[0.1, 0]}
          end={[0.6, 0.7]}
          style={[styles.hero, { paddingTop: top + 64 }]}
        >
          <Logo size={88} />
          <Text role="heading" variant="headline" color="strong">
            {t('common.appName')}
          </Text>
          <Text variant="large" color="strong" center>
            {t('signIn.tagline')}
          </Text>
        </LinearGradient>
        <View style={styles.column}>
          {SignInAside && <SignInAside codeSentTo={identity} />}
          <Card style={styles.card}>
            {identity === null ? (
              <IdentityForm onSent={setIdentity} />
            ) : (
              <CodeForm identity={identity} onBack={() => setIdentity(null)} />
            )}
          </Card>
          <LanguageSwitch />
        </View>
      </ScrollView>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  hero: {
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: 112,
  },
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: SPACE.card,
    marginTop: -84,
    padding: 24,
  },
  card: { gap: SPACE.card, padding: 24 },
}));
