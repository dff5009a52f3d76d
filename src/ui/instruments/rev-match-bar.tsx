import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { MARKER_RANGE_RPM } from '../../domain/rev-match/marker';
import { useLayoutWidth } from '../layout/use-layout-width';
import { COLOURS } from '../tokens';

export const REV_MATCH_BAR_HEIGHT = 58;
const TRACK_HEIGHT = 40;
const MARKER_WIDTH = 26;
const TICK_POSITIONS_PCT = [10, 18, 26, 34, 66, 74, 82, 90];

type MarkerStatus = 'low' | 'matched' | 'high';

const STATUS_LABELS: Record<MarkerStatus, string> = {
  low: 'Revs too low',
  matched: 'Revs matched',
  high: 'Revs too high',
};

/** Each chevron points at the centre. */
const CHEVRON_PATHS = { low: 'M5 7L21 29L5 51', high: 'M21 7L5 29L21 51' };

interface RevMatchBarProps {
  /** Moves the marker on the UI thread, without a render. */
  revDelta: SharedValue<number>;
  status: MarkerStatus;
  toleranceRpm: number;
}

export function RevMatchBar({ revDelta, status, toleranceRpm }: RevMatchBarProps): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const pointsPerRpm = Math.max(0, width - MARKER_WIDTH) / (2 * MARKER_RANGE_RPM);
  const markerStyle = useAnimatedStyle(() => {
    const clampedRpm = Math.min(MARKER_RANGE_RPM, Math.max(-MARKER_RANGE_RPM, revDelta.get()));
    return { transform: [{ translateX: clampedRpm * pointsPerRpm }] };
  });
  const isMatched = status === 'matched';

  return (
    <View
      accessible
      role="img"
      aria-label={STATUS_LABELS[status]}
      onLayout={onLayout}
      style={styles.bar}
    >
      <View style={styles.track} />
      <View
        style={[
          styles.tolerance,
          { width: 2 * toleranceRpm * pointsPerRpm, opacity: isMatched ? 0.32 : 0.16 },
        ]}
      />
      {TICK_POSITIONS_PCT.map((positionPct) => (
        <View
          key={positionPct}
          style={[
            styles.tick,
            { left: `${positionPct}%`, height: (50 - positionPct) % 16 === 0 ? 16 : 8 },
          ]}
        />
      ))}
      <View style={isMatched ? [styles.track, styles.matchedOutline] : styles.centreLine} />
      <Animated.View
        testID="rev-match-marker"
        style={[styles.marker, isMatched && styles.matchedMarker, markerStyle]}
      >
        {!isMatched && (
          <Svg width={MARKER_WIDTH} height={REV_MATCH_BAR_HEIGHT}>
            <Path
              d={CHEVRON_PATHS[status]}
              fill="none"
              stroke={COLOURS.amber}
              strokeWidth={9}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: REV_MATCH_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  track: {
    position: 'absolute',
    width: '100%',
    height: TRACK_HEIGHT,
    borderRadius: 10,
    // Translucent, so that the track shows both on black and on a card.
    backgroundColor: `${COLOURS.muted}1F`,
  },
  matchedOutline: { borderWidth: 2, borderColor: COLOURS.green, backgroundColor: 'transparent' },
  tolerance: { position: 'absolute', height: TRACK_HEIGHT, backgroundColor: COLOURS.green },
  tick: { position: 'absolute', width: 2, marginLeft: -1, backgroundColor: COLOURS.line },
  centreLine: { position: 'absolute', width: 2, height: 52, backgroundColor: COLOURS.text },
  marker: { width: MARKER_WIDTH, height: REV_MATCH_BAR_HEIGHT },
  matchedMarker: { borderRadius: 8, backgroundColor: COLOURS.green },
});
