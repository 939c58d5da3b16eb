import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, Row, Text } from '../primitives';
import { useTheme } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import type { SelectOption } from './SelectField';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** `tab` moves between views, and `radio` sets a value. */
  optionRole: 'tab' | 'radio';
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  optionRole,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, shadows, isDark } = useTheme();
  const isTabList = optionRole === 'tab';
  const selectedStyle = {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: shadows.control,
  };
  return (
    <Row
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.option, isSelected && selectedStyle]}>
              <Text
                weight="heavy"
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget + 2, padding: spacing.xs },
  option: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.round },
  label: { fontSize: 15 },
});
