import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { formatCount } from '../../domain/format/format-number';
import type { GuidedSession } from '../../state/learning/guided-session';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { GearGlyph } from '../../ui/instruments/gear-glyph';
import { COLOURS } from '../../ui/tokens';
import { ProgressRing } from '../shared/learning/progress-ring';

interface CountdownDialProps {
  guided: GuidedSession;
  size: number;
}

/** The seconds that remain of the current step, or the gear to shift up to. */
export function CountdownDial({ guided, size }: CountdownDialProps): ReactElement {
  const { step, elapsedMs, durationMs } = useSnapshot(guided.state);

  if (step.kind === 'shift-up') {
    return (
      <ProgressRing size={size} progress={0}>
        <Icon source={ChevronsUp} size={size / 4} colour="green" />
        <GearGlyph
          symbol={step.gear}
          colour={COLOURS.text}
          style={{ width: size / 2, height: size / 3, marginBottom: size / 10 }}
        />
      </ProgressRing>
    );
  }
  const remainingS = Math.ceil((durationMs - elapsedMs) / 1000);
  return (
    <ProgressRing size={size} progress={elapsedMs / durationMs}>
      <View accessible role="timer" aria-label={`${formatCount(remainingS, 'second')} left`}>
        <AppText
          variant="hero"
          align="center"
          style={{ fontSize: size * 0.46, lineHeight: size * 0.5 }}
        >
          {remainingS}
        </AppText>
        <AppText colour="muted" align="center" maxFontSizeMultiplier={1.2}>
          {remainingS === 1 ? 'second' : 'seconds'}
        </AppText>
      </View>
    </ProgressRing>
  );
}
