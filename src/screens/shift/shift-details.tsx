import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatGearName, formatInteger, roundToStep } from '../../domain/format/format-number';
import { convertSpeed, SPEED_UNIT_LABELS } from '../../domain/format/speed-unit';
import type { PracticeShift } from '../../domain/practice/review/practice-drive';
import { useAppState, useSettings } from '../../state/app-state-context';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { GearGlyph } from '../../ui/instruments/gear-glyph';
import { Card } from '../../ui/layout/card';
import { Statistic } from '../../ui/layout/statistic';
import { useIsCompact } from '../../ui/layout/use-is-compact';
import { COLOURS, SPACING } from '../../ui/tokens';
import { RESULT_COLOURS } from '../shared/shift-result';
import { TraceChart } from './trace-chart';

export function ShiftDetails({ shift }: { shift: PracticeShift }): ReactElement {
  const { practice } = useAppState();
  const { speedUnit } = useSettings();
  const trace = useMemo(() => practice.getTrace(shift.id), [practice, shift.id]);
  const legend = [
    { label: 'Your revs', colour: COLOURS.text },
    { label: `Target for ${formatGearName(shift.toGear)}`, colour: COLOURS.green },
    { label: 'Throttle', colour: COLOURS.muted },
  ];

  return (
    <>
      <View
        accessible
        aria-label={`Gear ${shift.fromGear} to ${shift.toGear}`}
        style={styles.gears}
      >
        <GearGlyph symbol={shift.fromGear} colour={COLOURS.text} style={styles.gear} />
        <Icon source={ArrowRight} size={32} colour="muted" />
        <GearGlyph symbol={shift.toGear} colour={COLOURS.text} style={styles.gear} />
      </View>
      <AppText variant="title" colour={RESULT_COLOURS[shift.result]} style={styles.result}>
        {describeResult(shift)}
      </AppText>
      <Card>
        <View style={styles.wrappingRow}>
          {legend.map(({ label, colour }) => (
            <View key={label} style={styles.legendItem}>
              <View style={[styles.legendLine, { backgroundColor: colour }]} />
              <AppText variant="caption" colour="muted">
                {label}
              </AppText>
            </View>
          ))}
        </View>
        <TraceChart shift={shift} trace={trace} height={useIsCompact() ? 220 : 300} />
      </Card>
      <Card style={[styles.wrappingRow, styles.statistics]}>
        <Statistic
          value={formatInteger(convertSpeed(shift.speedKmh, speedUnit))}
          unit={SPEED_UNIT_LABELS[speedUnit]}
          label="Speed"
        />
        <Statistic value={(shift.durationMs / 1000).toFixed(1)} unit="s" label="Shift time" />
        <Statistic value={shift.brakingG.toFixed(2)} unit="g" label="Braking" />
      </Card>
    </>
  );
}

function describeResult({ result, errorRpm }: PracticeShift): string {
  const error = `${formatInteger(Math.abs(roundToStep(errorRpm ?? 0, 10)))} rpm`;
  const descriptions = {
    matched: 'Matched',
    'too-high': `${error} too high`,
    'too-low': `${error} too low`,
    late: `Clutch late: ${error} too low`,
    'no-blip': `No blip: ${error} too low`,
    unmeasured: 'Too few readings to measure',
  };
  return descriptions[result];
}

const styles = StyleSheet.create({
  gears: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, marginTop: SPACING.gap },
  gear: { width: 48, height: 48 },
  result: { paddingHorizontal: 4 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  legendLine: { width: 12, height: 3, borderRadius: 1 },
  statistics: { justifyContent: 'space-between' },
});
