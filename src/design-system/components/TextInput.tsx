import { type ReactElement, type Ref, useState } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
  StyleSheet,
} from 'react-native';
import { useTheme } from '../theme';
import { applyOpacity, radii, sizes, spacing, typography } from '../tokens';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  'aria-label': string;
  isInvalid?: boolean;
}

/** A bordered input with no visible label. Set no `maxLength`: it truncates pasted text silently. */
export function TextInput({
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = isInvalid ? colors.dangerText : validBorderColor;
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // Android draws this colour behind selected text as it is. iOS makes it translucent.
      selectionColor={
        Platform.OS === 'android' ? applyOpacity(colors.primary, 0.3) : colors.primary
      }
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        {
          borderColor,
          color: inputProps.readOnly ? colors.textSecondary : colors.textPrimary,
          backgroundColor: inputProps.readOnly ? colors.surfaceMuted : colors.surface,
        },
        (isFocused || isInvalid) && { boxShadow: `0 0 0 1px ${borderColor}` },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // A line height misaligns single-line text on iOS.
  input: {
    minHeight: sizes.input,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 76,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
