import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GearPairSummary } from '../../domain/practice/review/gear-pairs';
import { getMatchedPct } from '../../domain/practice/review/practice-drive';
import { AppText } from '../../ui/app-text';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { COLOURS, SPACING } from '../../ui/tokens';
import { GearPair } from '../shared/gear-pair';

interface GearPairRowProps {
  pair: GearPairSummary;
  onPress: () => void;
}

export function GearPairRow({ pair, onPress }: GearPairRowProps): ReactElement {
  const { fromGear, toGear, matchedCount, measuredCount } = pair;
  const score = measuredCount === 0 ? '–' : `${matchedCount} of ${measuredCount}`;
  return (
    <Touchable
      label={`Shifts from ${fromGear} to ${toGear}`}
      aria-valuetext={score}
      onPress={onPress}
      style={styles.row}
    >
      <GearPair fromGear={fromGear} toGear={toGear} variant="heading" />
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${getMatchedPct(pair) ?? 0}%` }]} />
      </View>
      <AppText colour="muted" align="right" style={styles.score}>
        {score}
      </AppText>
      <Icon source={ChevronRight} size={18} colour="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: 53 },
  track: { flex: 1, height: 8, borderRadius: 4, backgroundColor: COLOURS.raised },
  fill: { height: 8, borderRadius: 4, backgroundColor: COLOURS.green },
  score: { minWidth: 54 },
});
