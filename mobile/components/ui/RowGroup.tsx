import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/theme.hooks';
import { Card } from './Card';

/** Rows in one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0, paddingVertical: 4 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
