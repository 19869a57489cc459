import { TRANSFER_KINDS } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KIND_ICONS } from '@/components/money/describe-row';
import { Card, IconBadge, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/theme';

export function TransferShortcuts() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {TRANSFER_KINDS.map((kind) => (
        <Touchable
          key={kind}
          style={styles.shortcut}
          onPress={() => router.push(`/transfer?kind=${kind}`)}
        >
          <IconBadge icon={KIND_ICONS[kind]} />
          <Text variant="tag" center>
            {t(`transfer.kinds.${kind}.name`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 4 },
  shortcut: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: SPACE.tight },
});
