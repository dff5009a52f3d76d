import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInteger, roundToStep } from '../../../domain/format/format-number';
import { convertSpeed, SPEED_UNIT_LABELS } from '../../../domain/format/speed-unit';
import { useSettings } from '../../../state/app-state-context';
import type { LearningSession } from '../../../state/learning/learning-session';
import { useSelector } from '../../../state/use-selector';
import { AppText } from '../../../ui/app-text';
import { Columns } from '../../../ui/layout/columns';

const RPM_STEP = 10;

export function LiveReadouts({ session }: { session: LearningSession }): ReactElement {
  const { speedUnit } = useSettings();
  const speed = useSelector(session.state, ({ speedKmh }) =>
    speedKmh === null ? null : convertSpeed(speedKmh, speedUnit),
  );
  const roundedRpm = useSelector(session.state, ({ rpm }) =>
    rpm === null ? null : roundToStep(rpm, RPM_STEP),
  );
  return (
    <Columns>
      <Readout value={speed} unit={SPEED_UNIT_LABELS[speedUnit]} />
      <Readout value={roundedRpm} unit="rpm" />
    </Columns>
  );
}

function Readout({ value, unit }: { value: number | null; unit: string }): ReactElement {
  const text = value === null ? '–' : formatInteger(value);
  return (
    <View accessible aria-label={`${text} ${unit}`}>
      <AppText variant="prompt" weight="semibold" align="center">
        {text}
      </AppText>
      <AppText colour="muted" align="center">
        {unit}
      </AppText>
    </View>
  );
}
