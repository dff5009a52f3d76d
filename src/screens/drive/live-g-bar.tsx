import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { subscribe } from 'valtio/vanilla';

import { roundToStep } from '../../domain/format/format-number';
import type { GForce } from '../../domain/g-force/g-meter';
import type { DriveSource } from '../../state/drive/drive-source';
import { useActiveEffect } from '../../state/use-active-effect';
import { useSelector } from '../../state/use-selector';
import { AppText } from '../../ui/app-text';
import { G_BAR_THICKNESS, GBar } from '../../ui/instruments/g-bar';
import type { LiveProps } from './live-instruments';

/** Finer steps would only show vibration, at the cost of a render for every sensor reading. */
const READOUT_STEP_G = 0.05;
const VERTICAL_LENGTH_SHARE = 0.6;

interface LiveGBarProps {
  source: DriveSource;
  isVertical: boolean;
}

/** The G bar with its labels. The motion sensor runs only while this is on an active screen. */
export function LiveGBar({
  source: { state, startGMeter },
  isVertical,
}: LiveGBarProps): ReactElement {
  const verticalLength = useWindowDimensions().height * VERTICAL_LENGTH_SHARE;
  const gForce = useSharedValue(copyGForce(state));
  useActiveEffect(startGMeter);
  useEffect(() => subscribe(state, () => gForce.set(copyGForce(state))), [gForce, state]);

  if (isVertical) {
    return (
      <View style={styles.vertical}>
        <EndLabel text="Accel" />
        <View style={[styles.verticalTrack, { height: verticalLength }]}>
          <View style={[styles.rotated, { width: verticalLength }]}>
            <GBar gForce={gForce} />
          </View>
        </View>
        <EndLabel text="Brake" />
      </View>
    );
  }
  return (
    <View>
      <GBar gForce={gForce} />
      <View style={styles.labels}>
        <EndLabel text="Brake" />
        <GReadout state={state} />
        <EndLabel text="Accel" />
      </View>
    </View>
  );
}

function copyGForce({ accelG, peakPosG, peakNegG }: GForce): GForce {
  return { accelG, peakPosG, peakNegG };
}

function EndLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="overline" colour="muted" maxFontSizeMultiplier={1.2}>
      {text}
    </AppText>
  );
}

function GReadout({ state }: LiveProps): ReactElement {
  const text = useSelector(state, ({ accelG }) =>
    roundToStep(Math.abs(accelG), READOUT_STEP_G).toFixed(2),
  );
  return (
    <AppText variant="title" unit="g" maxFontSizeMultiplier={1.2}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 4,
  },
  vertical: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'flex-end',
    justifyContent: 'center',
    gap: 6,
  },
  verticalTrack: { width: G_BAR_THICKNESS, alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '-90deg' }] },
});
