import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Card } from './Card';
import { Text } from './Text';

interface ProfileCardProps {
  /** A large `Avatar` or `IconBadge`. */
  picture: ReactNode;
  name: string;
  detail?: string;
  /** Its stats, usually `Tiles`. */
  children?: ReactNode;
}

export function ProfileCard({ picture, name, detail, children }: ProfileCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>{picture}</View>
      <View>
        <Text variant="figure" color="strong" center>
          {name}
        </Text>
        {detail ? (
          <Text color="muted" center>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap, paddingTop: SPACE.gutter },
  picture: { alignSelf: 'center' },
});
