import { range } from 'd3-array';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { LED_COUNT, type LedLevel } from '../../domain/led-bar/led-level';
import { COLOURS } from '../tokens';
import { useIsMotionReduced } from '../use-is-motion-reduced';

const GREEN_COUNT = 8;
const AMBER_COUNT = 3;
const UNLIT_OPACITY = 0.15;
/** Half of a 2.5 Hz cycle, which stays under the limit of three flashes a second. */
const FLASH_PHASE_MS = 200;

interface LedBarProps {
  level: LedLevel;
  height: number;
  gap?: number;
}

export function LedBar({ level, height, gap = 4 }: LedBarProps): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const isFlashing = level === 'flashing' && !isMotionReduced;
  const litCount = level === 'flashing' ? LED_COUNT : level;
  const opacity = useSharedValue(1);
  const flashStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isFlashing) return;
    opacity.set(withRepeat(withSequence(switchAfterPhase(UNLIT_OPACITY), switchAfterPhase(1)), -1));
    return () => {
      cancelAnimation(opacity);
      opacity.set(1);
    };
  }, [isFlashing, opacity]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Shift lights: ${litCount} of ${LED_COUNT}`}
      style={[styles.bar, { height, gap }, flashStyle]}
    >
      {range(LED_COUNT).map((index) => (
        <View
          key={index}
          style={{
            flex: 1,
            borderRadius: height / 4,
            backgroundColor: getSegmentColour(index),
            opacity: index < litCount ? 1 : UNLIT_OPACITY,
          }}
        />
      ))}
    </Animated.View>
  );
}

function switchAfterPhase(opacity: number): number {
  return withDelay(FLASH_PHASE_MS, withTiming(opacity, { duration: 0 }));
}

function getSegmentColour(index: number): string {
  if (index < GREEN_COUNT) return COLOURS.green;
  return index < GREEN_COUNT + AMBER_COUNT ? COLOURS.amber : COLOURS.red;
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row' } });
