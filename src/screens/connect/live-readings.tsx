import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../domain/format/format-number';
import { formatSpeed } from '../../domain/format/speed-unit';
import type { LiveSample } from '../../domain/sampling/live-sample';
import { useAppState, useSettings } from '../../state/app-state-context';
import { useSelector } from '../../state/use-selector';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { COLOURS, RADII, SPACING } from '../../ui/tokens';

export function LiveReadings(): ReactElement {
  const { speedUnit } = useSettings();
  return (
    <View style={styles.tiles}>
      <ReadingTile label="RPM" formatSample={({ rpm }) => formatInteger(rpm)} />
      <ReadingTile
        label="Speed"
        formatSample={({ reportedSpeedKmh }) => formatSpeed(reportedSpeedKmh, speedUnit)}
      />
      <ReadingTile
        label="Throttle"
        formatSample={({ throttlePct }) => `${Math.round(throttlePct)} %`}
      />
    </View>
  );
}

interface ReadingTileProps {
  label: string;
  formatSample: (sample: LiveSample) => string;
}

function ReadingTile({ label, formatSample }: ReadingTileProps): ReactElement {
  const text = useSelector(useAppState().connection.state, ({ lastSample }) =>
    lastSample ? formatSample(lastSample) : '–',
  );
  return (
    <View accessible style={styles.tile}>
      <View style={styles.label}>
        <Icon source={Check} size={14} colour="green" />
        <AppText variant="caption" colour="muted">
          {label}
        </AppText>
      </View>
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.tight,
    borderRadius: RADII.field,
    backgroundColor: COLOURS.raised,
  },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
