import { View } from 'react-native';
import { Text } from '@/components/ui';

export function FormHeading({ title, message }: { title: string; message: string }) {
  return (
    <View>
      <Text role="heading" aria-level={2} variant="figure" color="strong">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
