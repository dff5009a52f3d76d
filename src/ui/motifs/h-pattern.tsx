import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { GearGlyph } from '../instruments/gear-glyph';
import { COLOURS } from '../tokens';

export type GearMark = 'unknown' | 'known' | 'current' | 'learned';

const MARK_COLOURS: Record<GearMark, { fill: string; border: string; digit: string }> = {
  unknown: { fill: COLOURS.raised, border: COLOURS.raised, digit: COLOURS.disabled },
  known: { fill: COLOURS.raised, border: COLOURS.line, digit: COLOURS.text },
  current: { fill: COLOURS.text, border: COLOURS.text, digit: COLOURS.background },
  learned: { fill: COLOURS.green, border: COLOURS.green, digit: COLOURS.background },
};

interface HPatternProps {
  gearCount: number;
  getMark: (gear: number) => GearMark;
  /** Diameter of one gear's disc; the pattern scales with it. */
  discSize?: number;
}

/** The gear lever's gate, with odd gears at the top. */
export function HPattern({ gearCount, getMark, discSize = 44 }: HPatternProps): ReactElement {
  const radius = discSize / 2;
  const columnPitch = discSize * 1.5;
  const width = (Math.ceil(gearCount / 2) - 1) * columnPitch + discSize;
  const height = discSize * 2.8;
  const discs = range(gearCount).map((index) => ({
    gear: index + 1,
    x: radius + Math.floor(index / 2) * columnPitch,
    y: index % 2 === 0 ? radius : height - radius,
  }));
  const slots = discs.map(({ x, y }) => `M${x} ${height / 2}V${y}`).join('');
  const knownCount = discs.filter(({ gear }) =>
    ['known', 'learned'].includes(getMark(gear)),
  ).length;

  return (
    <View
      accessible
      role="img"
      aria-label={`${knownCount} of ${gearCount} gears have a ratio`}
      style={[styles.pattern, { width, height }]}
    >
      <Svg width={width} height={height}>
        <Path
          d={`M${radius} ${height / 2}H${width - radius}${slots}`}
          stroke={COLOURS.line}
          strokeWidth={discSize / 12}
          strokeLinecap="round"
        />
      </Svg>
      {discs.map(({ gear, x, y }) => {
        const colours = MARK_COLOURS[getMark(gear)];
        return (
          <View
            key={gear}
            style={[
              styles.disc,
              { left: x - radius, top: y - radius, width: discSize, height: discSize },
              { backgroundColor: colours.fill, borderColor: colours.border },
            ]}
          >
            <GearGlyph symbol={gear} colour={colours.digit} style={styles.digit} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { alignSelf: 'center' },
  disc: { position: 'absolute', justifyContent: 'center', borderRadius: 999, borderWidth: 1.5 },
  digit: { height: '42%' },
});
