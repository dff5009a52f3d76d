import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { formatCount, formatGearName, formatInteger } from '../../../domain/format/format-number';
import { applyLearnedValues, type LearnedValues } from '../../../domain/learning/learned-values';
import type { ChartSample } from '../../../domain/learning/just-drive/chart-samples';
import { getGearRatios } from '../../../domain/vehicle/vehicle';
import { useSettings } from '../../../state/app-state-context';
import type { LearningSession } from '../../../state/learning/learning-session';
import { AppText } from '../../../ui/app-text';
import { Button } from '../../../ui/controls/button';
import { Columns } from '../../../ui/layout/columns';
import { ListGroup } from '../../../ui/layout/list-group';
import { ListRow } from '../../../ui/layout/list-row';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { useGoBack } from '../../../ui/layout/use-go-back';
import { formatExampleSpeed, formatRatio } from './ratio-text';
import { SummaryChart } from './summary-chart';

interface LearningSummaryProps {
  title: string;
  session: LearningSession;
  values: LearnedValues;
  samples?: readonly ChartSample[];
  renderGearAction?: (gear: number) => ReactNode;
  secondaryAction?: ReactNode;
  /** Shown between the chart and the table. */
  children?: ReactNode;
}

export function LearningSummary({
  title,
  session,
  values,
  samples,
  renderGearAction,
  secondaryAction,
  children,
}: LearningSummaryProps): ReactElement {
  const { speedUnit } = useSettings();
  const { hasSaveFailed } = useSnapshot(session.state);
  const goBack = useGoBack();
  const vehicle = applyLearnedValues(session.vehicle, values, session.vehicle.updatedAt);
  const knownCount = getGearRatios(vehicle).length;

  return (
    <Screen
      title={title}
      backButton="close"
      footer={
        <Columns>
          {secondaryAction}
          {hasSaveFailed ? (
            <Button label="Save again" onPress={() => session.saveValues(values)} />
          ) : (
            <Button label="Done" onPress={goBack} />
          )}
        </Columns>
      }
    >
      <View>
        <AppText role="heading" variant="display">
          {`${knownCount} of ${formatCount(vehicle.gearCount, 'gear')} learned`}
        </AppText>
        {!hasSaveFailed && (
          <AppText variant="lead" colour="muted">
            {describeOutcome(vehicle.name, knownCount, vehicle.gearCount)}
          </AppText>
        )}
      </View>
      {hasSaveFailed && (
        <Notice
          icon={CircleAlert}
          iconColour="red"
          title="Not saved yet"
          message="Check that your phone has free storage, then save again."
        />
      )}
      <SummaryChart vehicle={vehicle} samples={samples} />
      {children}
      <ListGroup>
        {vehicle.gears.map(({ gear, rpmPerKmh }) => (
          <ListRow
            key={gear}
            label={`${formatGearName(gear)} gear`}
            description={rpmPerKmh === null ? undefined : formatExampleSpeed(rpmPerKmh, speedUnit)}
            value={rpmPerKmh === null ? 'Not learned' : formatRatio(rpmPerKmh, speedUnit)}
            accessory={renderGearAction?.(gear)}
          />
        ))}
        {vehicle.idleRpm !== null && (
          <ListRow label="Idle" value={`${formatInteger(vehicle.idleRpm)} rpm`} />
        )}
      </ListGroup>
    </Screen>
  );
}

function describeOutcome(vehicleName: string, knownCount: number, gearCount: number): string {
  if (knownCount === 0) return 'Drive needs at least one gear.';
  const saved = `Saved to ${vehicleName}.`;
  return knownCount === gearCount ? saved : `${saved} Another drive can fill in the rest.`;
}
