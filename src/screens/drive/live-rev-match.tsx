import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { subscribeKey } from 'valtio/vanilla/utils';

import { formatInteger, roundToStep } from '../../domain/format/format-number';
import { isRevMatched } from '../../domain/rev-match/marker';
import { useSettings } from '../../state/app-state-context';
import { useSelector } from '../../state/use-selector';
import { AppText } from '../../ui/app-text';
import { REV_MATCH_BAR_HEIGHT, RevMatchBar } from '../../ui/instruments/rev-match-bar';
import { GearPair } from '../shared/gear-pair';
import type { LiveProps } from './live-instruments';

export const REV_MATCH_LABEL_HEIGHT = 34;
/** Shorter than the interval between samples, and front-loaded: it hides the steps with little lag. */
const MARKER_SMOOTHING = { duration: 50, easing: Easing.out(Easing.quad) };

/** Keeps its height while there is no target, so the gear number never moves. */
export function LiveRevMatch({ state }: LiveProps): ReactElement {
  const targetGear = useSelector(state, ({ revTargetGear }) => revTargetGear);
  return (
    <View style={styles.slot}>
      {targetGear !== null && (
        <>
          <View style={styles.labels}>
            <GearPair fromGear={targetGear + 1} toGear={targetGear} variant="title" />
            <TargetRpm state={state} />
          </View>
          <LiveBar state={state} />
        </>
      )}
    </View>
  );
}

function TargetRpm({ state }: LiveProps): ReactElement {
  const targetRpm = useSelector(state, ({ revTargetRpm }) => roundToStep(revTargetRpm ?? 0, 10));
  return (
    <AppText variant="title" unit="rpm" maxFontSizeMultiplier={1.2}>
      {formatInteger(targetRpm)}
    </AppText>
  );
}

function LiveBar({ state }: LiveProps): ReactElement {
  const { toleranceRpm } = useSettings();
  const revDelta = useSharedValue(state.revDelta ?? 0);
  useEffect(
    () =>
      subscribeKey(state, 'revDelta', (deltaRpm) => {
        if (deltaRpm !== null) revDelta.set(withTiming(deltaRpm, MARKER_SMOOTHING));
      }),
    [revDelta, state],
  );
  const status = useSelector(state, (current) => {
    const deltaRpm = current.revDelta ?? -Infinity;
    if (isRevMatched(deltaRpm, toleranceRpm)) return 'matched';
    return deltaRpm < 0 ? 'low' : 'high';
  });
  return <RevMatchBar revDelta={revDelta} status={status} toleranceRpm={toleranceRpm} />;
}

const styles = StyleSheet.create({
  slot: { height: REV_MATCH_LABEL_HEIGHT + REV_MATCH_BAR_HEIGHT },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: REV_MATCH_LABEL_HEIGHT,
  },
});
