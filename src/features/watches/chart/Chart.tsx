import { useTheme } from '@rneui/themed';
import { curveLinear } from 'd3-shape';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-wagmi-charts';

import { TimeAxisLabels, ValueAxisLabels } from './AxisLabels';
import { PLOT_HEIGHT, PLOT_MARGIN, VALUE_AXIS_WIDTH } from './chartLayout';
import { ChartUnderlay } from './ChartUnderlay';
import type { ChartPoint } from './createChartPoints';
import { createChartScales } from './createChartScales';
import { describeChart } from './describeChart';
import { useDateFormatter } from '../../../ui/DateFormatterContext';
import { Text } from '../../../ui/Text';

const CANVAS_HEIGHT = PLOT_HEIGHT + 2 * PLOT_MARGIN;

/** Used until the first layout. */
const INITIAL_WIDTH = 320;

/** LineChart subtracts this from its height, for labels that are not used here. */
const LINE_CHART_RESERVED_HEIGHT = 40;

/** The crosshair is a long press. At the default of 0 ms it would capture every scroll. */
const CROSSHAIR_PRESS_DURATION_MS = 200;

interface ChartProps {
  title: string;
  unit: string;
  /** At least one, oldest first. */
  points: ChartPoint[];
  formatValue: (value: number) => string;
}

export function Chart({ title, unit, points, formatValue }: ChartProps): ReactNode {
  const { colors } = useTheme().theme;
  const { formatDate, formatDateTime } = useDateFormatter();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [crosshairIndex, setCrosshairIndex] = useState(-1);
  // The index can arrive after the finger has lifted, so it cannot tell that by itself.
  const [isPressed, setIsPressed] = useState(false);
  const crosshairPoint = isPressed ? points[crosshairIndex] : undefined;

  const plotWidth = width - VALUE_AXIS_WIDTH - PLOT_MARGIN;
  const scales = createChartScales(points, plotWidth, PLOT_HEIGHT);
  const [startTime, endTime] = scales.scaleTime.domain();
  const [minValue, maxValue] = scales.scaleValue.domain();
  const hasGaps = points[0].segmentIndex !== points[points.length - 1].segmentIndex;
  const hasCrosshair = endTime > startTime;
  const summary = `${title} chart. ${describeChart(points, formatValue, formatDate)}`;
  const readoutPoint = hasCrosshair ? crosshairPoint : points[0];

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={summary}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
    >
      <Text variant="caption" color={readoutPoint ? 'text' : 'textMuted'} align="center">
        {readoutPoint
          ? `${formatDateTime(readoutPoint.timestamp)} · ${formatValue(readoutPoint.value)}`
          : 'Touch and hold to read a value'}
      </Text>
      <View style={styles.canvas}>
        <ChartUnderlay points={points} scales={scales} shouldDrawLine={hasGaps} />
        <ValueAxisLabels scales={scales} unit={unit} />
        {hasCrosshair && (
          <LineChart.Provider
            data={points}
            xDomain={[startTime, endTime]}
            yRange={{ min: minValue, max: maxValue }}
            onCurrentIndexChange={setCrosshairIndex}
          >
            <LineChart
              width={plotWidth}
              height={CANVAS_HEIGHT + LINE_CHART_RESERVED_HEIGHT}
              yGutter={PLOT_MARGIN}
              shape={curveLinear}
              style={styles.lineChart}
            >
              {/* A new key stops the path from morphing while the underlay has already changed. */}
              {!hasGaps && <LineChart.Path key={summary} color={colors.accent} width={2} />}
              <LineChart.CursorCrosshair
                color={colors.accent}
                size={12}
                snapToPoint
                minDurationMs={CROSSHAIR_PRESS_DURATION_MS}
                onActivated={() => setIsPressed(true)}
                onEnded={() => setIsPressed(false)}
              />
            </LineChart>
          </LineChart.Provider>
        )}
      </View>
      <TimeAxisLabels startTime={startTime} endTime={endTime} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { height: CANVAS_HEIGHT },
  lineChart: { height: CANVAS_HEIGHT, marginLeft: VALUE_AXIS_WIDTH },
});
