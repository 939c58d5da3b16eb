import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Polygon, Polyline, Svg, Text as SvgText } from 'react-native-svg';
import { applyOpacity, Row, Text, typography, useTheme } from '@/design-system';
import type { TrendPoint } from '@/domain/insights';
import { RATING_VALUES } from '@/domain/reflection';
import { MAX_RATING, MIN_RATING } from '../ratingRange';

interface TrendChartProps {
  points: readonly TrendPoint[];
  /** The labels at the two ends of the time axis. */
  startLabel: string;
  endLabel: string;
}

const CHART_HEIGHT = 156;
/** The space around the plot, for the axis labels and the markers on its edges. */
const PLOT_INSETS = { top: 8, right: 6, bottom: 8, left: 22 };
const MAX_POINT_COUNT_WITH_MARKERS = 20;
const GRID_OPACITY = 0.3;

function getY(rating: number): number {
  const plotHeight = CHART_HEIGHT - PLOT_INSETS.top - PLOT_INSETS.bottom;
  return PLOT_INSETS.top + (plotHeight * (MAX_RATING - rating)) / (MAX_RATING - MIN_RATING);
}

/** A decorative line chart on the whole rating scale. The caller provides the text. */
export function TrendChart({ points, startLabel, endLabel }: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const gridColor = applyOpacity(colors.inputBorder, GRID_OPACITY);
  const left = PLOT_INSETS.left;
  const right = width - PLOT_INSETS.right;
  const bottom = getY(MIN_RATING);
  const positions = points.map(({ timeFraction, meanRating }) => ({
    x: left + timeFraction * (right - left),
    y: getY(meanRating),
  }));
  const linePoints = positions.map(({ x, y }) => `${x},${y}`).join(' ');
  const markers = points.length <= MAX_POINT_COUNT_WITH_MARKERS ? positions : positions.slice(-1);

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Polygon
          points={`${left},${bottom} ${linePoints} ${right},${bottom}`}
          fill={colors.primaryContainer}
        />
        {RATING_VALUES.map((rating) => (
          <G key={rating}>
            <Line x1={left} x2={right} y1={getY(rating)} y2={getY(rating)} stroke={gridColor} />
            <SvgText
              x={0}
              y={getY(rating) + typography.badge.fontSize / 3}
              fill={colors.textSecondary}
              fontFamily={typography.badge.fontFamily}
              fontSize={typography.badge.fontSize}
            >
              {rating}
            </SvgText>
          </G>
        ))}
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {markers.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      <Row gap="md" justify="space-between" style={styles.timeAxis}>
        <Text variant="badge" color="textSecondary">
          {startLabel}
        </Text>
        <Text variant="badge" color="textSecondary" align="right">
          {endLabel}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  timeAxis: { paddingLeft: PLOT_INSETS.left, paddingRight: PLOT_INSETS.right },
});
