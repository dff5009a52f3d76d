import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/format/format-number';
import { getMatchedPct } from '../../domain/practice/review/practice-drive';
import type { PracticeOverview } from '../../state/practice/practice-history';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/layout/card';
import { SPACING } from '../../ui/tokens';
import { TrendBars } from '../shared/trend-bars';

interface TrendCardProps {
  vehicleName: string;
  overview: PracticeOverview;
}

export function TrendCard({
  vehicleName,
  overview: { trend },
}: TrendCardProps): ReactElement | null {
  const lastDrive = trend.at(-1);
  if (!lastDrive) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="overline" colour="muted" numberOfLines={1}>
        {vehicleName}
      </AppText>
      <View style={styles.row}>
        <AppText variant="hero" unit="%">
          {getMatchedPct(lastDrive)}
        </AppText>
        <TrendBars drives={trend} height={76} barWidth={18} />
      </View>
      <View style={styles.row}>
        <AppText variant="caption" colour="muted" style={styles.caption}>
          Matched last drive
        </AppText>
        <AppText variant="caption" colour="muted" style={styles.caption}>
          {`Trend over ${formatCount(trend.length, 'drive')}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  caption: { flexShrink: 1 },
});
