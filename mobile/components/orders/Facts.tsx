import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Text, type IconName } from '@/components/ui';
import { SPACE } from '@/constants/theme';

/** Short facts with their icons, in a line that wraps. Those without words are left out. */
export function Facts({ facts }: { facts: [IconName, string | false | null | undefined][] }) {
  return (
    <View style={styles.facts}>
      {facts.map(([icon, words]) =>
        words ? (
          <Inline key={icon} gap={6} style={styles.shrinks}>
            <Icon name={icon} size={15} />
            <Text color="muted" figures style={styles.shrinks}>
              {words}
            </Text>
          </Inline>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.card, rowGap: 4 },
  shrinks: { flexShrink: 1 },
});
