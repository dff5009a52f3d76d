import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMatchedPct, type PracticeDrive } from '../../domain/practice/review/practice-drive';
import { TREND_DRIVE_COUNT } from '../../state/practice/practice-history';
import { COLOURS } from '../../ui/tokens';

const MIN_BAR_HEIGHT = 3;

interface TrendBarsProps {
  /** Oldest first. */
  drives: readonly PracticeDrive[];
  height: number;
  barWidth: number;
}

/** The share of matched shifts in each drive, with the latest in green. Unused slots stay flat. */
export function TrendBars({ drives, height, barWidth }: TrendBarsProps): ReactElement {
  const percentages = drives.map((drive) => getMatchedPct(drive) ?? 0);
  return (
    <View
      accessible
      role="img"
      aria-label={`Per cent matched in recent drives: ${percentages.join(', ')}`}
      style={[styles.bars, { height }]}
    >
      {range(drives.length - TREND_DRIVE_COUNT, drives.length).map((index) => (
        <View
          key={index}
          style={{
            flexShrink: 1,
            width: barWidth,
            height: Math.max(MIN_BAR_HEIGHT, (height * (percentages[index] ?? 0)) / 100),
            borderRadius: barWidth / 3,
            backgroundColor: index === drives.length - 1 ? COLOURS.green : COLOURS.line,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 5,
  },
});
