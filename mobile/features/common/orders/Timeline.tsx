import type { TimelineRow } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reasonOf } from '@/components/orders/describe-order';
import { STATUS_TONES } from '@/components/orders/OrderStatusPill';
import { Card, SectionTitle, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import { themedStyles, useColors } from '@/hooks/theme.hooks';
import { dotted } from '@/utils/format';

function titleOf(t: TFunction, { action, status, workerName: name }: TimelineRow): string {
  if (action === 'assign' && status === 'open') return t('timeline.pooled');
  return action === 'assign' && name
    ? t('timeline.assignedTo', { name })
    : t(`timeline.steps.${action}`);
}

export function Timeline({ steps }: { steps: TimelineRow[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  if (steps.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('timeline.title')}</SectionTitle>
      <Card>
        <View role="list">
          {steps.map((step) => {
            const reason = reasonOf(t, { reasonCode: step.reasonCode, reasonNote: step.note });
            const backgroundColor = colors[step.status ? STATUS_TONES[step.status] : 'outline'];
            const goesOn = step !== steps.at(-1);
            return (
              <View key={step.id} role="listitem" style={styles.step}>
                <View style={styles.rail}>
                  <View style={[styles.dot, { backgroundColor }]} />
                  {goesOn && <View style={styles.line} />}
                </View>
                <View style={[styles.words, goesOn && styles.spaced]}>
                  <Text variant="label">{titleOf(t, step)}</Text>
                  {reason !== '' && <Text>{reason}</Text>}
                  <Text variant="small" color="muted">
                    {dotted(format.moment(step.occurredAt), step.actorName)}
                  </Text>
                </View>
              </View>
            );
          })}
        </View>
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: 'row', gap: SPACE.gap },
  rail: { alignItems: 'center', gap: 4, paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  words: { flex: 1 },
  spaced: { paddingBottom: SPACE.gap },
}));
