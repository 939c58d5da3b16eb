import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, spacing, useTheme } from '@/design-system';

interface SelectionMarkProps {
  isSelected: boolean;
}

/** The box of a checkbox row. It is decorative: the row carries the role and the state. */
export function SelectionMark({ isSelected }: SelectionMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.box,
        { borderColor: isSelected ? colors.primary : colors.inputBorder },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      {isSelected && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: spacing.sm,
  },
});
