import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { READABLE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import { Card } from './Card';

const LINE_WIDTHS = ['55%', '85%', '35%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={[READABLE, styles.page]}>
      {[1, 0.7, 0.4].map((opacity) => (
        <Card key={opacity} style={{ opacity, gap: SPACE.gap }}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    flex: 1,
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.card,
    overflow: 'hidden',
  },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.well },
}));
