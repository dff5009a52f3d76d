import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Path, Svg, Text } from 'react-native-svg';

import { formatSignedInteger, roundToStep } from '../../domain/format/format-number';
import type { TracePoint } from '../../domain/practice/downshift';
import type { PracticeShift } from '../../domain/practice/review/practice-drive';
import { useLayoutWidth } from '../../ui/layout/use-layout-width';
import { CHART_LABEL, COLOURS, FONTS } from '../../ui/tokens';
import { RESULT_COLOURS } from '../shared/shift-result';

const AXIS_WIDTH = 32;
const RIGHT_MARGIN = 10;
const TIME_AXIS_HEIGHT = 22;
const THROTTLE_HEIGHT = 36;
/** Keeps the noise of a throttle that never moves from filling its strip. */
const MIN_THROTTLE_RANGE_PCT = 15;

interface TraceChartProps {
  shift: PracticeShift;
  trace: readonly TracePoint[];
  height: number;
}

/** Engine speed against the target and its tolerance, above a strip of throttle. */
export function TraceChart({ shift, trace, height }: TraceChartProps): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const { toleranceRpm, errorRpm, errorOffsetMs } = shift;
  const throttleBaseY = height - TIME_AXIS_HEIGHT;

  const [startMs = 0, endMs = 0] = extent(trace, (point) => point.offsetMs);
  const [minRpm = 0, maxRpm = 0] = extent(
    trace.flatMap(({ rpm, targetRpm }) => [
      rpm,
      targetRpm - toleranceRpm,
      targetRpm + toleranceRpm,
    ]),
  );
  const [closedPct = 0, openPct = 0] = extent(trace, (point) => point.throttlePct);
  const scaleSeconds = scaleLinear(
    [0, (endMs - startMs) / 1000],
    [AXIS_WIDTH, width - RIGHT_MARGIN],
  );
  const scaleOffset = (offsetMs: number): number => scaleSeconds((offsetMs - startMs) / 1000);
  const scaleRpm = scaleLinear([minRpm, maxRpm], [throttleBaseY - THROTTLE_HEIGHT - 24, 8]);
  const scaleThrottle = scaleLinear(
    [closedPct, Math.max(openPct, closedPct + MIN_THROTTLE_RANGE_PCT)],
    [throttleBaseY, throttleBaseY - THROTTLE_HEIGHT],
  );
  const getTargetRpm = scaleLinear(
    trace.map((point) => point.offsetMs),
    trace.map((point) => point.targetRpm),
  );

  const getX = (point: TracePoint): number => scaleOffset(point.offsetMs);
  const toleranceBand = area(
    getX,
    (point) => scaleRpm(point.targetRpm - toleranceRpm),
    (point) => scaleRpm(point.targetRpm + toleranceRpm),
  );
  const targetLine = line(getX, (point) => scaleRpm(point.targetRpm));
  const rpmLine = line(getX, (point) => scaleRpm(point.rpm));
  const throttleArea = area(getX, throttleBaseY, (point) => scaleThrottle(point.throttlePct));

  return (
    <View
      accessible
      role="img"
      aria-label="Chart of your revs against the target"
      onLayout={onLayout}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height} fill="none" strokeLinejoin="round">
          {scaleRpm.ticks(3).map((rpm) => (
            <G key={rpm}>
              <Line
                x1={AXIS_WIDTH}
                x2={width - RIGHT_MARGIN}
                y1={scaleRpm(rpm)}
                y2={scaleRpm(rpm)}
                stroke={COLOURS.raised}
              />
              <Text {...CHART_LABEL} x={0} y={scaleRpm(rpm) + 4}>{`${rpm / 1000}k`}</Text>
            </G>
          ))}
          {scaleSeconds.ticks(3).map((seconds) => (
            <Text
              key={seconds}
              {...CHART_LABEL}
              x={scaleSeconds(seconds)}
              y={height - 2}
              textAnchor="middle"
            >
              {`${seconds} s`}
            </Text>
          ))}
          <Path d={toleranceBand(trace) ?? ''} fill={COLOURS.green} opacity={0.12} />
          <Path
            d={targetLine(trace) ?? ''}
            stroke={COLOURS.green}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
          <Path d={rpmLine(trace) ?? ''} stroke={COLOURS.text} strokeWidth={3} />
          <Path d={throttleArea(trace) ?? ''} fill={COLOURS.border} />
          <Path d={throttleArea.lineY1()(trace) ?? ''} stroke={COLOURS.muted} strokeWidth={1.5} />
          {errorRpm !== null && errorOffsetMs !== null && (
            <ErrorMarker
              x={scaleOffset(errorOffsetMs)}
              targetY={scaleRpm(getTargetRpm(errorOffsetMs))}
              rpmY={scaleRpm(getTargetRpm(errorOffsetMs) + errorRpm)}
              label={formatSignedInteger(roundToStep(errorRpm, 10))}
              colour={COLOURS[RESULT_COLOURS[shift.result]]}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

interface ErrorMarkerProps {
  x: number;
  targetY: number;
  rpmY: number;
  label: string;
  colour: string;
}

function ErrorMarker({ x, targetY, rpmY, label, colour }: ErrorMarkerProps): ReactElement {
  // The label goes on the side away from the target, where the trace does not continue.
  const labelY = rpmY < targetY ? Math.max(12, rpmY - 8) : rpmY + 20;
  return (
    <>
      <Line x1={x} x2={x} y1={targetY} y2={rpmY} stroke={colour} strokeWidth={2} />
      <Circle cx={x} cy={rpmY} r={6} fill={colour} stroke={COLOURS.surface} strokeWidth={2} />
      <Text x={x + 8} y={labelY} fill={colour} fontFamily={FONTS.semibold} fontSize={15}>
        {label}
      </Text>
    </>
  );
}
