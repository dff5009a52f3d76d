import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsUnlocked, useSettings } from '../../state/app-state-context';
import type { DriveSource } from '../../state/drive/drive-source';
import { useActiveEffect } from '../../state/use-active-effect';
import { useMotionAvailability } from '../../state/use-motion-availability';
import { useIsLandscape } from '../../ui/layout/use-is-landscape';
import { COLOURS, SPACING } from '../../ui/tokens';
import { DemoTag, ReconnectingBadge } from './drive-badges';
import { DriveOverlay } from './drive-overlay';
import { LiveGBar } from './live-g-bar';
import { LiveGearNumber, LiveLatency, LiveLedBar, LiveSpeed } from './live-instruments';
import { LiveRevMatch, REV_MATCH_LABEL_HEIGHT } from './live-rev-match';

interface InstrumentPanelProps {
  source: DriveSource;
  isDemo: boolean;
}

/** Lays the instruments out. It reads no live value, so no sample re-renders it. */
export function InstrumentPanel({ source, isDemo }: InstrumentPanelProps): ReactElement {
  const { state } = source;
  const { revMatchEnabled } = useSettings();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isUnlocked = useIsUnlocked();
  const hasGBar = useMotionAvailability() === 'available' && isUnlocked;
  useActiveEffect(source.startSamples);

  const gear = (
    <View style={isLandscape ? styles.landscapeGear : styles.portraitGear}>
      <LiveGearNumber state={state} />
      <ReconnectingBadge state={state} />
    </View>
  );
  const revMatch = isUnlocked && revMatchEnabled && (
    <View style={isLandscape && styles.landscapeRevMatch}>
      <LiveRevMatch state={state} />
    </View>
  );
  const gBar = hasGBar && <LiveGBar source={source} isVertical={isLandscape} />;
  const readouts = (
    <View style={isLandscape ? styles.landscapeReadouts : styles.portraitReadouts}>
      {isDemo && <DemoTag />}
      <LiveSpeed state={state} />
      {!isDemo && <LiveLatency state={state} />}
    </View>
  );
  const safeArea = {
    paddingTop: insets.top + SPACING.gap,
    paddingBottom: Math.max(insets.bottom, SPACING.gap),
    // Equal on both sides, so that the gear stays in the centre beside a camera cut-out.
    paddingHorizontal: Math.max(insets.left, insets.right, SPACING.screen),
  };

  return (
    <View style={styles.panel}>
      <View style={[styles.fill, safeArea]}>
        {(isUnlocked || isDemo) && <LiveLedBar state={state} />}
        {isLandscape ? (
          <View style={styles.landscapeBody}>
            <View style={styles.sideColumn}>{readouts}</View>
            <View style={styles.fill}>
              {gear}
              {revMatch}
            </View>
            <View style={styles.sideColumn}>{gBar}</View>
          </View>
        ) : (
          <View style={styles.portraitBody}>
            {gear}
            {revMatch}
            {gBar}
            {readouts}
          </View>
        )}
      </View>
      <DriveOverlay isDemo={isDemo} safeArea={safeArea} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: COLOURS.background },
  fill: { flex: 1 },
  portraitBody: { flex: 1, gap: SPACING.card },
  portraitGear: { flex: 1, paddingTop: SPACING.screen, paddingHorizontal: SPACING.gap },
  portraitReadouts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 24,
  },
  landscapeBody: { flex: 1, flexDirection: 'row' },
  landscapeGear: { flex: 1, paddingVertical: 22 },
  // The labels sit beside the gear number's foot rather than below it.
  landscapeRevMatch: { marginTop: -REV_MATCH_LABEL_HEIGHT },
  landscapeReadouts: { flex: 1, justifyContent: 'flex-end', gap: 2 },
  sideColumn: { width: 90 },
});
