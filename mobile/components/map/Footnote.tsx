import { Text } from '@/components/ui';
import { themedStyles } from '@/hooks/theme.hooks';

/** The small print in a map's corner. */
export function Footnote({ text }: { text: string }) {
  return (
    <Text variant="small" color="neutral" maxFontSizeMultiplier={1.3} style={useStyles().footnote}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  footnote: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: 8,
    paddingRight: 12,
    borderTopLeftRadius: 8,
    fontSize: 10,
    backgroundColor: colors.card,
  },
}));
