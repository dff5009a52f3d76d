import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { Fragment, useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAppState } from '../../state/app-state-context';
import { isSpeedLocked } from '../../state/connection/connection-state';
import { useSelector } from '../../state/use-selector';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { useGoBack } from '../../ui/layout/use-go-back';
import { useIsLandscape } from '../../ui/layout/use-is-landscape';
import { COLOURS, SIZES, SPACING } from '../../ui/tokens';
import { DemoTag } from './drive-badges';

const OVERLAY_DURATION_MS = 3000;

interface DriveOverlayProps {
  isDemo: boolean;
  safeArea: { paddingBottom: number; paddingHorizontal: number };
}

/** A tap anywhere shows Exit and Settings for three seconds. */
export function DriveOverlay({ isDemo, safeArea }: DriveOverlayProps): ReactElement {
  const isLandscape = useIsLandscape();
  const ButtonGroup = isLandscape ? Fragment : Columns;
  const goBack = useGoBack();
  // The lock follows the real car alone, so the demo car's speed never sets it.
  const isLocked = useSelector(useAppState().connection.state, isSpeedLocked);
  // Counts taps since the overlay appeared, so that each one restarts the timeout.
  const [tapCount, setTapCount] = useState(0);

  useEffect(() => {
    if (tapCount === 0) return;
    const timer = setTimeout(() => setTapCount(0), OVERLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tapCount]);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Show controls"
        onPress={() => setTapCount(tapCount + 1)}
        style={StyleSheet.absoluteFill}
      />
      {tapCount > 0 && (
        <View
          style={[
            styles.controls,
            { left: safeArea.paddingHorizontal },
            isLandscape
              ? styles.besideGear
              : [
                  styles.belowGear,
                  { right: safeArea.paddingHorizontal, bottom: safeArea.paddingBottom },
                ],
          ]}
        >
          {isDemo && !isLandscape && <DemoTag />}
          {isLocked && (
            <AppText colour="muted" align="center">
              Stop the car to open Settings
            </AppText>
          )}
          <ButtonGroup>
            <Button
              label="Exit"
              variant="secondary"
              icon={X}
              onPress={goBack}
              style={styles.button}
            />
            <Button
              label="Settings"
              variant="secondary"
              icon={isLocked ? Lock : SlidersHorizontal}
              isDisabled={isLocked}
              onPress={() => router.navigate('/settings')}
              style={styles.button}
            />
          </ButtonGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', gap: SPACING.gap, backgroundColor: COLOURS.background },
  besideGear: { top: '17%', width: '26%' },
  // Covers the G bar and the readouts whole, and stops short of the rev-match bar.
  belowGear: { minHeight: 108, justifyContent: 'flex-end' },
  button: { minHeight: SIZES.driveButton },
});
