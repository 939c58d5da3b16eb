import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Icon, Pressable, Stack, Text } from '../primitives';
import { FieldFrame } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  valueText: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field that shows a value and opens a picker for it. */
export function PickerButton({
  label,
  valueText,
  leading,
  onPress,
}: PickerButtonProps): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable aria-label={label} aria-valuetext={valueText} onPress={handlePress}>
      <FieldFrame>
        {leading}
        <Stack grow>
          <Text>{valueText}</Text>
        </Stack>
        <Icon icon={ChevronDown} />
      </FieldFrame>
    </Pressable>
  );
}
