import { useTheme } from '@rneui/themed';
import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SecondsSweep } from './SecondsSweep';
import { SECONDS_PER_MINUTE } from '../../domain/timeUnits';
import { useReferenceClock } from '../../time/useReferenceClock';
import { useDateFormatter } from '../../ui/DateFormatterContext';
import { ReferenceTime } from '../../ui/ReferenceTime';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../ui/theme';

const MAX_DIAL_SIZE = 400;
const DEGREES_PER_SECOND = 360 / SECONDS_PER_MINUTE;

/** Sizes as fractions of the dial's. */
const SWEEP_RATIO = 0.84;
const DIGIT_RATIO = 0.15;
const DATE_WIDTH_RATIO = 0.62;

export function ClockDial(): ReactNode {
  const { width, height } = useWindowDimensions();
  const clock = useReferenceClock();
  // The formatter changes at midnight, which renders the date again.
  const { formatLongDate } = useDateFormatter();
  const size = Math.min(width - 2 * SPACING.xl, height / 2, MAX_DIAL_SIZE);
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <View aria-hidden style={styles.graphics}>
        <TickMarks size={size} />
        <SecondsSweep size={size * SWEEP_RATIO} />
      </View>
      <ReferenceTime precision="seconds" fontSize={size * DIGIT_RATIO} />
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={{ maxWidth: size * DATE_WIDTH_RATIO }}
      >
        {formatLongDate(clock.getTime())}
      </Text>
    </View>
  );
}

function TickMarks({ size }: { size: number }): ReactNode {
  const { colors } = useTheme().theme;
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
      {range(SECONDS_PER_MINUTE).map(second => {
        const isMajor = second % 5 === 0;
        return (
          <Line
            key={second}
            y1={-99}
            y2={isMajor ? -92 : -95.5}
            stroke={isMajor ? colors.text : colors.textMuted}
            strokeWidth={isMajor ? 1.4 : 0.5}
            transform={`rotate(${second * DEGREES_PER_SECOND})`}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  graphics: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
