import { overageExplainedBy, subtract } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Notice, Text } from '@/components/ui';
import { RADIUS, SPACE, tintOf } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import { useColors } from '@/hooks/theme.hooks';
import { outcomeOf } from './count-outcome';

/** A count's shortage or overage, and how much of an overage is cash that synced late. */
export function Difference({ difference, lateCash }: { difference: number; lateCash: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, tone, icon } = outcomeOf(difference);
  const backgroundColor = useColors()[tintOf(tone)];
  const title = t(`handoff.outcomes.${name}.title`);
  const figure = format.signedMoney(difference);
  const explained = overageExplainedBy(lateCash, difference);
  const rest = subtract(difference, explained);
  return (
    <>
      <Inline
        accessible
        role="group"
        aria-label={`${title}: ${figure}`}
        aria-live="polite"
        gap={SPACE.gap}
        style={[styles.banner, { backgroundColor }]}
      >
        <Icon name={icon} color={tone} size={24} />
        <View style={styles.words}>
          <Text variant="cardTitle" color={tone}>
            {title}
          </Text>
          {explained === 0 && (
            <Text variant="small" color={tone}>
              {t(difference === 0 ? 'handoff.allThere' : 'handoff.logged')}
            </Text>
          )}
        </View>
        {difference !== 0 && (
          <Text variant="figure" color={tone} figures>
            {figure}
          </Text>
        )}
      </Inline>
      {explained > 0 && (
        <Notice
          tone="success"
          icon="clock"
          lead={t('handoff.explained', { amount: format.money(explained) })}
          message={t(rest > 0 ? 'handoff.explainedInPart' : 'handoff.explainedInFull', {
            amount: format.money(rest),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexWrap: 'wrap', padding: SPACE.card, borderRadius: RADIUS.card },
  words: { flexGrow: 1, flexBasis: 120 },
});
