import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatGearName, formatInteger } from '../../../domain/format/format-number';
import type { GearValues, VehicleValues } from '../../../domain/vehicle/vehicle';
import { useSettings } from '../../../state/app-state-context';
import { AppText } from '../../../ui/app-text';
import { GearGlyph } from '../../../ui/instruments/gear-glyph';
import { ListGroup } from '../../../ui/layout/list-group';
import { ListRow } from '../../../ui/layout/list-row';
import { COLOURS, SPACING } from '../../../ui/tokens';
import { formatExampleSpeed, formatRatio } from '../ratio-text';

interface GearTableProps {
  vehicle: VehicleValues;
  renderGearAction?: (gear: number) => ReactNode;
}

export function GearTable({ vehicle, renderGearAction }: GearTableProps): ReactElement {
  return (
    <ListGroup>
      {vehicle.gears.map((entry) => (
        <GearRow key={entry.gear} entry={entry} action={renderGearAction?.(entry.gear)} />
      ))}
      {vehicle.idleRpm !== null && (
        <ListRow label="Idle" value={`${formatInteger(vehicle.idleRpm)} rpm`} />
      )}
    </ListGroup>
  );
}

function GearRow({ entry, action }: { entry: GearValues; action: ReactNode }): ReactElement {
  const { speedUnit } = useSettings();
  const { gear, rpmPerKmh } = entry;
  const isLearned = rpmPerKmh !== null;
  const ratioText = isLearned ? formatRatio(rpmPerKmh, speedUnit) : 'Not learned';
  return (
    <View style={styles.row}>
      <GearGlyph
        symbol={gear}
        colour={isLearned ? COLOURS.green : COLOURS.muted}
        style={styles.gear}
      />
      <View
        accessible
        aria-label={`${formatGearName(gear)} gear: ${ratioText}`}
        style={styles.text}
      >
        <AppText variant="heading" colour={isLearned ? 'text' : 'muted'}>
          {ratioText}
        </AppText>
        {isLearned && (
          <AppText variant="caption" colour="muted">
            {formatExampleSpeed(rpmPerKmh, speedUnit)}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: 56 },
  gear: { width: 26, height: 24 },
  text: { flex: 1, paddingVertical: SPACING.tight },
});
