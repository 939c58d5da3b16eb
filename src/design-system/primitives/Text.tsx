import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import {
  type ColorRole,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
} from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: 'center' | 'right';
}

const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
