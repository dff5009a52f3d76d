import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { G_RANGE, type GForce } from '../../domain/g-force/g-meter';
import { useLayoutWidth } from '../layout/use-layout-width';
import { COLOURS } from '../tokens';

export const G_BAR_THICKNESS = 22;
const TRACK_THICKNESS = 10;
/** A smaller peak is vibration, and would only blur the centre line. */
const MIN_VISIBLE_PEAK_G = 0.05;

interface GBarProps {
  /** Moves the bar and its peaks on the UI thread, without a render. */
  gForce: SharedValue<GForce>;
}

/** Braking extends to the left of the centre, and acceleration to the right. */
export function GBar({ gForce }: GBarProps): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const pointsPerG = width / (2 * G_RANGE);
  const fillStyle = useAnimatedStyle(() => {
    const { accelG } = gForce.get();
    return {
      transform: [
        { translateX: (accelG * pointsPerG) / 2 },
        { scaleX: Math.abs(accelG) / G_RANGE },
      ],
    };
  });

  return (
    <View accessible role="img" aria-label="G bar" onLayout={onLayout} style={styles.bar}>
      <View style={styles.track} />
      <Animated.View testID="g-bar-fill" style={[styles.fill, fillStyle]} />
      <View style={styles.centreLine} />
      <PeakMarker gForce={gForce} peak="peakNegG" pointsPerG={pointsPerG} />
      <PeakMarker gForce={gForce} peak="peakPosG" pointsPerG={pointsPerG} />
    </View>
  );
}

interface PeakMarkerProps extends GBarProps {
  peak: 'peakPosG' | 'peakNegG';
  pointsPerG: number;
}

function PeakMarker({ gForce, peak, pointsPerG }: PeakMarkerProps): ReactElement {
  const markerStyle = useAnimatedStyle(() => {
    const peakG = gForce.get()[peak];
    return {
      opacity: Math.abs(peakG) < MIN_VISIBLE_PEAK_G ? 0 : 1,
      transform: [{ translateX: peakG * pointsPerG }],
    };
  });
  return <Animated.View testID={`g-bar-${peak}`} style={[styles.peak, markerStyle]} />;
}

const styles = StyleSheet.create({
  bar: { height: G_BAR_THICKNESS, alignItems: 'center', justifyContent: 'center' },
  track: {
    width: '100%',
    height: TRACK_THICKNESS,
    borderRadius: 5,
    backgroundColor: COLOURS.raised,
  },
  fill: {
    position: 'absolute',
    width: '50%',
    height: TRACK_THICKNESS,
    backgroundColor: COLOURS.text,
  },
  centreLine: {
    position: 'absolute',
    width: 2,
    height: G_BAR_THICKNESS,
    backgroundColor: COLOURS.muted,
  },
  peak: {
    position: 'absolute',
    width: 4,
    height: 20,
    borderRadius: 2,
    backgroundColor: COLOURS.blue,
  },
});
