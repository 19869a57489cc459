import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FILL, IconBadge, Inline, Text, type EmptyStateProps } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useWorkplace } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';

/** What to do while there is no shift, or no order. */
export function NextStep({ idle }: { idle: boolean }) {
  const { t } = useTranslation();
  const { member } = useWorkplace();
  const shift = useOpenShift();
  if (member.status !== 'active') return null;
  if (!shift) {
    return (
      <Step
        icon="sunrise"
        title={t('today.readyTitle')}
        message={t('today.ready')}
        action={{
          label: t('shifts.start'),
          icon: 'play',
          onPress: () => router.push('/shift/start'),
        }}
      />
    );
  }
  if (!idle) return null;
  return (
    <Step
      icon="inbox"
      title={t('today.noOrderTitle')}
      message={t(member.canClaim ? 'today.claimOne' : 'today.awaitOne')}
      action={
        member.canClaim && {
          label: t('orderList.openPool'),
          onPress: () => router.navigate('/pool'),
        }
      }
    />
  );
}

function Step({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <Inline gap={SPACE.gap}>
        <IconBadge icon={icon} />
        <View style={FILL}>
          <Text variant="cardTitle" color="strong">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </View>
      </Inline>
      {action && <Button compact {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.gap } });
