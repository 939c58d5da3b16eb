import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Stack, Text } from '@/design-system';

interface TransportButtonProps extends ComponentProps<typeof IconButton> {
  /** Defaults to `label`. */
  caption?: string;
}

/** The diameter of the other buttons relative to that of Pause. */
export const SIDE_BUTTON_RATIO = 0.78;

export function TransportButton({ caption, ...buttonProps }: TransportButtonProps): ReactElement {
  return (
    <Stack gap="xs" align="center" style={styles.button}>
      <IconButton {...buttonProps} />
      <Text aria-hidden variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {caption ?? buttonProps.label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 100 },
});
