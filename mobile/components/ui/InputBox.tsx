import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, RADIUS, TYPE } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/theme.hooks';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  before?: ReactNode;
  after?: ReactNode;
  invalid?: boolean;
  /** For the one amount that a form is about. */
  large?: boolean;
}

export function InputBox({
  icon,
  before,
  after,
  invalid,
  large,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const styles = useInputStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} />}
      {before}
      <TextInput
        placeholderTextColor={colors.muted}
        selectionColor={colors.bright}
        maxFontSizeMultiplier={2}
        style={[styles.input, large && styles.large, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {after}
    </View>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.alarm, boxShadow: `0 0 0 1px ${colors.alarm}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingRight: 14,
    fontFamily: FONTS.medium,
    fontSize: TYPE.large.fontSize,
    color: colors.strong,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { minHeight: 62, fontFamily: FONTS.heavy, fontSize: TYPE.title.fontSize },
  multiline: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
}));
