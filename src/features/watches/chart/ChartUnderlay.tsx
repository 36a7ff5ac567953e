import { useTheme } from '@rneui/themed';
import { groups } from 'd3-array';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { PLOT_MARGIN, VALUE_AXIS_WIDTH } from './chartLayout';
import type { ChartPoint } from './createChartPoints';
import type { ChartScales } from './createChartScales';

/** With more points than this, dots would merge into a thick line. */
const MAX_DOT_COUNT = 40;

interface ChartUnderlayProps {
  points: readonly ChartPoint[];
  scales: ChartScales;
  /** LineChart's own path cannot have gaps, so a line with gaps is drawn here. */
  shouldDrawLine: boolean;
}

/** Draws the grid, the zero line and the dots, since LineChart's own do not line up with its path. */
export function ChartUnderlay({
  points,
  scales: { scaleTime, scaleValue, valueTicks },
  shouldDrawLine,
}: ChartUnderlayProps): ReactNode {
  const { colors } = useTheme().theme;
  const [startX, endX] = scaleTime.range();
  const createPath = line<ChartPoint>(
    ({ timestamp }) => scaleTime(timestamp),
    ({ value }) => scaleValue(value),
  );
  const segments = groups(points, point => point.segmentIndex).map(([, segment]) => segment);
  const dots =
    points.length <= MAX_DOT_COUNT ? points : segments.filter(({ length }) => length === 1).flat();
  const dotRadius = dots.length <= MAX_DOT_COUNT ? 3.5 : 1.5;
  // One path for all dots, since each Circle would be a native view.
  const dotsPath = dots
    .map(({ timestamp, value }) =>
      createCirclePath(scaleTime(timestamp), scaleValue(value), dotRadius),
    )
    .join('');

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G transform={`translate(${VALUE_AXIS_WIDTH} ${PLOT_MARGIN})`}>
        {valueTicks.map(tick => (
          <Line
            key={tick}
            x1={startX}
            x2={endX}
            y1={scaleValue(tick)}
            y2={scaleValue(tick)}
            stroke={tick === 0 ? colors.textMuted : colors.border}
            strokeDasharray={tick === 0 ? '4 4' : undefined}
          />
        ))}
        {shouldDrawLine && (
          <Path
            d={segments.map(segment => createPath(segment)).join('')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
        {dots.length > 0 && <Path d={dotsPath} fill={colors.accent} />}
      </G>
    </Svg>
  );
}

/** Joins two half circles, since SVG omits an arc that ends where it starts. */
function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
