import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Line, Path, Svg, Text } from 'react-native-svg';

import { convertSpeed } from '../../domain/format/speed-unit';
import type { SpeedUnit } from '../../domain/settings/settings';
import type { GearRatio } from '../../domain/vehicle/vehicle';
import { GearGlyph } from '../instruments/gear-glyph';
import { useLayoutWidth } from '../layout/use-layout-width';
import { CHART_LABEL, COLOURS } from '../tokens';

const MARGIN = { top: 20, right: 12, bottom: 20, left: 26 };
const GEAR_LABEL_SIZE = 10;

interface RatioChartProps {
  gearRatios: readonly GearRatio[];
  speedUnit: SpeedUnit;
  maxRpm: number;
  maxSpeedKmh?: number;
  highlightedGear?: number | null;
  /** Measured points, drawn over the lines. */
  samples?: readonly { speedKmh: number; rpm: number }[];
  height?: number;
}

/** Engine speed against road speed: one line for each gear, inside its detection window. */
export function RatioChart({
  gearRatios,
  speedUnit,
  maxRpm,
  maxSpeedKmh = 250,
  highlightedGear,
  samples = [],
  height = 170,
}: RatioChartProps): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const xRange = [MARGIN.left, width - MARGIN.right];
  const scaleX = scaleLinear([0, maxSpeedKmh], xRange);
  const scaleDisplayedX = scaleLinear([0, convertSpeed(maxSpeedKmh, speedUnit)], xRange);
  const scaleY = scaleLinear([0, maxRpm], [height - MARGIN.bottom, MARGIN.top]);
  const origin = `M${scaleX(0)} ${scaleY(0)}`;

  /** Returns the point at which the line of a ratio leaves the plot. */
  function getLineEnd(rpmPerKmh: number): [number, number] {
    const speedKmh = Math.min(maxSpeedKmh, maxRpm / rpmPerKmh);
    return [scaleX(speedKmh), scaleY(speedKmh * rpmPerKmh)];
  }

  const lines = gearRatios.map(({ gear, rpmPerKmh, windowPct }) => ({
    gear,
    end: getLineEnd(rpmPerKmh),
    windowEnds: [-windowPct, 0, windowPct].map((pct) => getLineEnd(rpmPerKmh * (1 + pct / 100))),
    isHighlighted: gear === highlightedGear,
  }));
  const sampleDots = samples
    .filter(({ speedKmh, rpm }) => speedKmh <= maxSpeedKmh && rpm <= maxRpm)
    .map(({ speedKmh, rpm }) => `M${scaleX(speedKmh)} ${scaleY(rpm)}h0.1`);

  return (
    <View
      accessible
      role="img"
      aria-label="Chart of revs against speed in each gear"
      onLayout={onLayout}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {scaleY.ticks(3).map((rpm) => (
            <G key={rpm}>
              <Line
                x1={xRange[0]}
                x2={xRange[1]}
                y1={scaleY(rpm)}
                y2={scaleY(rpm)}
                stroke={COLOURS.raised}
              />
              <Text {...CHART_LABEL} x={0} y={scaleY(rpm) + 4}>
                {rpm > 0 ? `${rpm / 1000}k` : ''}
              </Text>
            </G>
          ))}
          {scaleDisplayedX.ticks(4).map((speed) => (
            <Text
              key={speed}
              {...CHART_LABEL}
              x={scaleDisplayedX(speed)}
              y={height - 3}
              textAnchor="middle"
            >
              {String(speed)}
            </Text>
          ))}
          {lines.map(({ gear, end, windowEnds, isHighlighted }) => (
            <G
              key={gear}
              color={isHighlighted ? COLOURS.green : COLOURS.text}
              opacity={isHighlighted ? 1 : 0.6}
            >
              <Path d={`${origin}L${windowEnds.join('L')}Z`} fill="currentColor" opacity={0.16} />
              <Path
                d={`${origin}L${end.join()}`}
                stroke="currentColor"
                strokeWidth={isHighlighted ? 2 : 1.4}
              />
            </G>
          ))}
          {sampleDots.length > 0 && (
            <Path
              d={sampleDots.join('')}
              stroke={COLOURS.green}
              strokeWidth={3.5}
              strokeLinecap="round"
              opacity={0.8}
            />
          )}
        </Svg>
      )}
      {width > 0 &&
        lines.map(({ gear, end: [x, y], isHighlighted }) => (
          <GearGlyph
            key={gear}
            symbol={gear}
            colour={isHighlighted ? COLOURS.green : COLOURS.text}
            style={[
              styles.gearLabel,
              { left: x - GEAR_LABEL_SIZE / 2, top: y - GEAR_LABEL_SIZE - 7 },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gearLabel: { position: 'absolute', width: GEAR_LABEL_SIZE, height: GEAR_LABEL_SIZE },
});
