import type { Run } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, ProgressBar, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';

/** Stops delivered, and money collected against money due. */
export function RunProgress({ run }: { run: Run }) {
  const { t } = useTranslation();
  const format = useFormat();
  const delivered = t('runs.deliveredOf', {
    done: format.number(run.delivered),
    all: format.number(run.stopCount),
  });
  return (
    <>
      <ProgressBar label={delivered} share={run.delivered / run.stopCount} />
      <Inline style={styles.figures}>
        <Text color="muted">{delivered}</Text>
        <Text variant="label" color="strong" figures>
          {t('runs.collectedOf', {
            collected: format.money(run.amountCollected),
            due: format.money(run.amountDue),
          })}
        </Text>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
