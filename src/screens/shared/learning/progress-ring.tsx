import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { COLOURS } from '../../../ui/tokens';

const STROKE_WIDTH_SHARE = 0.068;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  children: ReactNode;
}

export function ProgressRing({ size, progress, children }: ProgressRingProps): ReactElement {
  const strokeWidth = size * STROKE_WIDTH_SHARE;
  const centre = size / 2;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={COLOURS.raised} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={COLOURS.green}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
