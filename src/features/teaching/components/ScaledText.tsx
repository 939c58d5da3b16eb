import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/design-system';

interface ScaledTextProps extends TextProps {
  fontSize: number;
}

export const LINE_HEIGHT_RATIO = 1.22;

/** Text that is sized by the ring or the display that holds it, not by the system's text size. */
export function ScaledText({ fontSize, style, ...textProps }: ScaledTextProps): ReactElement {
  return (
    <Text
      weight="heavy"
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
      {...textProps}
    />
  );
}
