import { StyleSheet, View } from 'react-native';
import { SPACE, type ColorName } from '@/constants/theme';
import { Text } from './Text';

interface SumLineProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** The line that the others add up to. */
  total?: boolean;
}

/** One line of a sum, inside a `RowGroup`. */
export function SumLine({ label, value, valueColor = 'strong', total }: SumLineProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.line}>
      <Text
        variant={total ? 'cardTitle' : 'body'}
        color={total ? 'strong' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={total ? 'cardTitle' : 'label'} color={valueColor} figures style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, paddingVertical: 10 },
  label: { flex: 1 },
  value: { maxWidth: '70%', textAlign: 'right' },
});
