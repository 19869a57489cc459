import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui';

/** A link for a field's `aside`. It keeps a full touch target without making the label's line taller. */
export const FieldLink = (link: Pick<ButtonProps, 'label' | 'onPress'>) => (
  <Button compact kind="link" style={styles.link} {...link} />
);

const styles = StyleSheet.create({
  link: { flexShrink: 1, marginTop: -22, marginBottom: -6, paddingTop: 20 },
});
