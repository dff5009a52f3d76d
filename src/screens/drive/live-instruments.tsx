import type { ReactElement } from 'react';

import { formatSpeed } from '../../domain/format/speed-unit';
import { getLedLevel } from '../../domain/led-bar/led-level';
import { useSettings } from '../../state/app-state-context';
import type { DriveState } from '../../state/drive/drive-session';
import { useSelector } from '../../state/use-selector';
import { AppText } from '../../ui/app-text';
import { GearNumber } from '../../ui/instruments/gear-number';
import { LedBar } from '../../ui/instruments/led-bar';

/** Each live component subscribes to its own value, so a sample re-renders only what changed. */
export interface LiveProps {
  state: DriveState;
}

export function LiveGearNumber({ state }: LiveProps): ReactElement {
  const { typeface, colour } = useSettings();
  const symbol = useSelector(state, ({ gear, isNeutral }) => gear ?? (isNeutral ? 'N' : '–'));
  return <GearNumber symbol={symbol} typeface={typeface} colour={colour} />;
}

export function LiveLedBar({ state }: LiveProps): ReactElement {
  const { ledStartRpm, ledFullRpm } = useSettings();
  const level = useSelector(state, ({ rpm }) => getLedLevel(rpm, { ledStartRpm, ledFullRpm }));
  return <LedBar level={level} height={30} gap={5} />;
}

export function LiveSpeed({ state }: LiveProps): ReactElement {
  const { speedUnit } = useSettings();
  return (
    <Readout
      text={useSelector(state, ({ speedKmh }) =>
        speedKmh === null ? '' : formatSpeed(speedKmh, speedUnit),
      )}
    />
  );
}

export function LiveLatency({ state }: LiveProps): ReactElement {
  return (
    <Readout
      text={useSelector(state, ({ latencyMs }) =>
        latencyMs === null ? '' : `${Math.round(latencyMs)} ms`,
      )}
    />
  );
}

function Readout({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" colour="muted" maxFontSizeMultiplier={1.2} numberOfLines={1}>
      {text}
    </AppText>
  );
}
