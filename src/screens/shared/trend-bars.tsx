import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMatchedPct, type PracticeDrive } from '../../domain/practice/review/practice-drive';
import { COLOURS } from '../../ui/tokens';

const MIN_BAR_HEIGHT = 3;

interface TrendBarsProps {
  /** Oldest first. */
  drives: readonly PracticeDrive[];
  height: number;
  barWidth: number;
}

/** The share of matched shifts in each drive, with the latest in green. */
export function TrendBars({ drives, height, barWidth }: TrendBarsProps): ReactElement {
  const percentages = drives.map((drive) => getMatchedPct(drive) ?? 0);
  return (
    <View
      accessible
      role="img"
      aria-label={`Per cent matched in recent drives: ${percentages.join(', ')}`}
      style={[styles.bars, { height }]}
    >
      {percentages.map((percentage, index) => (
        <View
          key={index}
          style={{
            flexShrink: 1,
            width: barWidth,
            height: Math.max(MIN_BAR_HEIGHT, (height * percentage) / 100),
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
