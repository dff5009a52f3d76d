import { max } from 'd3-array';
import { scaleLinear, scalePoint } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Rect, Svg, Text } from 'react-native-svg';

import { formatSignedInteger } from '../../domain/format/format-number';
import type { PracticeShift } from '../../domain/practice/review/practice-drive';
import { useLayoutWidth } from '../../ui/layout/use-layout-width';
import { CHART_LABEL, COLOURS } from '../../ui/tokens';
import { RESULT_COLOURS } from '../shared/shift-result';

const HEIGHT = 146;
const AXIS_WIDTH = 42;
const AXIS_STEP_RPM = 100;

/** Each shift's error in order, over the band of the tolerance. An unmeasured shift sits at zero, in grey. */
export function ShiftErrorChart({ shifts }: { shifts: readonly PracticeShift[] }): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const toleranceRpm = shifts.at(-1)?.toleranceRpm ?? 0;
  const largestErrorRpm = max(shifts, ({ errorRpm }) => Math.abs(errorRpm ?? 0)) ?? 0;
  const rangeRpm =
    Math.ceil(Math.max(largestErrorRpm, 2 * toleranceRpm) / AXIS_STEP_RPM) * AXIS_STEP_RPM;
  const scaleY = scaleLinear([-rangeRpm, rangeRpm], [HEIGHT - 8, 8]);
  const scaleX = scalePoint(
    shifts.map(({ id }) => id),
    [AXIS_WIDTH, width],
  ).padding(0.7);
  const radius = Math.max(1.5, Math.min(4.5, scaleX.step() / 2));

  return (
    <View onLayout={onLayout} style={{ height: HEIGHT }}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect
            x={AXIS_WIDTH}
            y={scaleY(toleranceRpm)}
            width={width - AXIS_WIDTH}
            height={scaleY(-toleranceRpm) - scaleY(toleranceRpm)}
            rx={6}
            fill={COLOURS.green}
            opacity={0.1}
          />
          <Line x1={AXIS_WIDTH} x2={width} y1={scaleY(0)} y2={scaleY(0)} stroke={COLOURS.line} />
          {[-rangeRpm, 0, rangeRpm].map((rpm) => (
            <Text
              key={rpm}
              {...CHART_LABEL}
              x={AXIS_WIDTH - 8}
              y={scaleY(rpm) + 4}
              textAnchor="end"
            >
              {formatSignedInteger(rpm)}
            </Text>
          ))}
          {shifts.map(({ id, result, errorRpm }) => {
            const colour = COLOURS[RESULT_COLOURS[result]];
            const y = scaleY(errorRpm ?? 0);
            return (
              <G key={id}>
                <Line
                  x1={scaleX(id)}
                  x2={scaleX(id)}
                  y1={scaleY(0)}
                  y2={y}
                  stroke={colour}
                  strokeWidth={radius / 2}
                  opacity={0.5}
                />
                <Circle cx={scaleX(id)} cy={y} r={radius} fill={colour} />
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}
