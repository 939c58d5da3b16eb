import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { categoryColors, useTheme } from '@/design-system';
import { APP_MARK } from './appMarkGeometry';

interface AppMarkProps {
  width: number;
}

export function AppMark({ width }: AppMarkProps): ReactElement {
  const { colors } = useTheme();
  const { arcs, arcStrokeWidth, needle, pivot } = APP_MARK;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * APP_MARK.height) / APP_MARK.width}
        viewBox={`0 0 ${APP_MARK.width} ${APP_MARK.height}`}
      >
        <G fill="none" strokeLinecap="round" strokeWidth={arcStrokeWidth}>
          {arcs.map(({ path, color }) => (
            <Path key={color} d={path} stroke={categoryColors[color].fill} />
          ))}
          <Path d={needle.path} stroke={colors.primary} strokeWidth={needle.strokeWidth} />
        </G>
        <Circle {...pivot} fill={colors.primary} />
      </Svg>
    </View>
  );
}
