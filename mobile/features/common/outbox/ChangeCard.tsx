import { calls } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photo/Photo';
import {
  Button,
  Card,
  FILL,
  Icon,
  IconBadge,
  Inline,
  Notice,
  Text,
  type IconName,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import type { UnsentChange } from '@/hooks/outbox.hooks';
import { dotted } from '@/utils/format';
import { useChangeActions } from './change-actions';
import { describeProblem } from './describe-problem';

const TONES = { attention: 'danger', blocked: 'warning', waiting: 'brand' } as const;

/** By the first part of the call's path. */
const ICONS: Partial<Record<string, IconName>> = {
  alerts: 'bell',
  customers: 'user',
  debts: 'credit-card',
  desk: 'briefcase',
  handoffs: 'briefcase',
  ledger: 'book-open',
  members: 'user',
  orders: 'package',
  runs: 'map',
  shifts: 'clock',
  vehicles: 'truck',
};

export function ChangeCard({ change }: { change: UnsentChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useChangeActions(change);
  const { item, state, behind, holdsUp } = change;
  const problem = describeProblem(t, item);
  const icon = ICONS[calls[item.op].path.split('/')[1] ?? ''] ?? 'upload-cloud';
  return (
    <Card style={styles.card}>
      <Inline gap={SPACE.gap}>
        {item.file && !item.file.kind && item.problem?.code !== 'file_missing' ? (
          <Photo thumbnail localFile={item.file.name} label={t('photo.photo')} />
        ) : (
          <IconBadge icon={icon} tone={TONES[state]} />
        )}
        <View style={FILL}>
          <Text variant="label">{item.label}</Text>
          <Text variant="small" color="muted">
            {dotted(
              format.moment(item.madeAt),
              holdsUp.length > 0 && t('outbox.holdsUp', { count: holdsUp.length }),
              !problem && item.tries > 0 && t('outbox.tried', { count: item.tries }),
            )}
          </Text>
        </View>
      </Inline>
      {problem && <Notice tone="danger" {...problem} />}
      {behind && (
        <Inline>
          <Icon name="corner-left-up" color="warning" size={16} />
          <Text variant="small" color="warning" style={FILL}>
            {t('outbox.behind', { label: behind.label })}
          </Text>
        </Inline>
      )}
      {actions.length > 0 && (
        <Inline style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={item.key + action.label}
              compact
              style={action.icon ? styles.whole : FILL}
              {...action}
            />
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap },
  actions: { flexWrap: 'wrap' },
  whole: { width: '100%' },
});
