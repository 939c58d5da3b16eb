import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../tokens';

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const DISABLED_OPACITY = 0.4;
const PRESSED_OPACITY = 0.65;

/** A button by default, with pressed and disabled feedback. */
export function Pressable({
  role = 'button',
  disabled,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        style,
        {
          opacity: disabled ? DISABLED_OPACITY : enabledOpacity,
          transitionProperty: 'opacity',
          transitionDuration: isMotionReduced ? 0 : durationsMs.fast,
        },
      ]}
      {...pressableProps}
    />
  );
}
