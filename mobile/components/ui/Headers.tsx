import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE, SIZE, SPACE } from '@/constants/theme';
import type { Action } from '@/hooks/action.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import { goBack } from '@/utils/go-back';
import { IconButton } from './IconButton';
import { FILL, Inline } from './Inline';
import { PageTitle } from './PageTitle';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** At the end of the title's line: a pill, or buttons. */
  end?: ReactNode;
  /** Below the title: search, chips or segments. */
  children?: ReactNode;
  /** For a screen whose content spreads over a wide window. */
  fullWidth?: boolean;
}

function Header({
  title,
  subtitle,
  start,
  end,
  children,
  fullWidth,
}: HeaderProps & { start?: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <PageTitle title={title} />
      <View style={[styles.content, !fullWidth && READABLE]}>
        <Inline style={styles.titleLine}>
          {start && <View style={styles.start}>{start}</View>}
          <View style={FILL}>
            <Text
              role="heading"
              variant={start ? 'heading' : 'title'}
              color="strong"
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {end}
        </Inline>
        {children}
      </View>
    </View>
  );
}

export const TabHeader = (props: HeaderProps) => <Header {...props} />;

export function DetailHeader({ onBack = goBack, ...props }: HeaderProps & { onBack?: Action }) {
  const { t } = useTranslation();
  return (
    <Header
      {...props}
      start={
        <IconButton
          bare
          icon="arrow-left"
          color="strong"
          label={t('common.back')}
          onPress={onBack}
        />
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  content: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.card,
    paddingBottom: SPACE.gap,
  },
  titleLine: { minHeight: SIZE.touch },
  start: { marginLeft: -14, marginRight: -4 },
}));
