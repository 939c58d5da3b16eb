import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Pressable } from '../primitives';
import { useTheme } from '../theme';
import { durationsMs, radii } from '../tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** A row that is one switch, so that the touch target and the screen reader stop are the row. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const indicator = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.inputBorder }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: colors.surface,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : durationsMs.fast,
          },
        ]}
      />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round },
});
