import { useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useMinuteProgress } from './useMinuteProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** In the units of the 200 by 200 view box. */
const RADIUS = 94;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { r: RADIUS, fill: 'none', strokeWidth: 2.8 };

export function SecondsSweep({ size }: { size: number }): ReactNode {
  const { colors } = useTheme().theme;
  const progress = useMinuteProgress();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - (progress.get() % 1)),
  }));
  const markerProps = useAnimatedProps(() => ({
    cx: RADIUS * Math.cos(2 * Math.PI * progress.get()),
    cy: RADIUS * Math.sin(2 * Math.PI * progress.get()),
  }));
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      {/* An SVG circle starts at 3 o'clock. */}
      <G transform="rotate(-90)">
        <Circle {...RING_PROPS} stroke={colors.border} />
        <AnimatedCircle
          {...RING_PROPS}
          stroke={colors.accent}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
        <AnimatedCircle r={5.5} fill={colors.accent} animatedProps={markerProps} />
      </G>
    </Svg>
  );
}
