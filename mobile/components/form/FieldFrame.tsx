import type { Problem } from '@tallyrun/contract';
import type { ReactNode } from 'react';
import type { Control, FieldError, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FILL, Inline, Text } from '@/components/ui';

interface Labelling {
  label: string;
  /** At the end of the label's line. */
  aside?: ReactNode;
  hint?: string;
  /** Closer words for a problem than its usual ones. */
  problems?: Partial<Record<Problem, string>>;
}

export interface FieldProps<Values extends FieldValues> extends Labelling {
  control: Control<Values>;
  name: Path<Values>;
}

/** Label above, and the error or a hint below. An error's `type` is its `Problem`, unless it has a message. */
export function FieldFrame({
  label,
  aside,
  hint,
  problems,
  error,
  children,
}: Labelling & { error?: FieldError; children: ReactNode }) {
  const { t } = useTranslation();
  const wordsFor = (problem: Problem) => problems?.[problem] ?? t(`problems.${problem}`);
  const note = error ? (error.message ?? wordsFor(error.type as Problem)) : hint;
  return (
    <View style={styles.field}>
      <Inline>
        <Text variant="label" style={FILL}>
          {label}
        </Text>
        {typeof aside === 'string' ? <Text color="muted">{aside}</Text> : aside}
      </Inline>
      {children}
      {note ? (
        <Text
          role={error && 'alert'}
          variant={error ? 'tag' : 'small'}
          color={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
