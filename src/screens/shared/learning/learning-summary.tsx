import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { formatCount } from '../../../domain/format/format-number';
import type { ChartSample } from '../../../domain/learning/just-drive/chart-samples';
import { applyLearnedValues, type LearnedValues } from '../../../domain/learning/learned-values';
import { getGearRatios } from '../../../domain/vehicle/vehicle';
import type { LearningSession } from '../../../state/learning/learning-session';
import { AppText } from '../../../ui/app-text';
import { Button } from '../../../ui/controls/button';
import { Columns } from '../../../ui/layout/columns';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { useGoBack } from '../../../ui/layout/use-go-back';
import { useIsLandscape } from '../../../ui/layout/use-is-landscape';
import { SPACING } from '../../../ui/tokens';
import { GearTable } from './gear-table';
import { SummaryChart } from './summary-chart';

interface LearningSummaryProps {
  title: string;
  session: LearningSession;
  values: LearnedValues;
  samples?: readonly ChartSample[];
  renderGearAction?: (gear: number) => ReactNode;
  secondaryAction?: ReactNode;
  /** Shown above the chart. */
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
  const { hasSaveFailed } = useSnapshot(session.state);
  const goBack = useGoBack();
  const isLandscape = useIsLandscape();
  const paneStyle = [styles.pane, isLandscape && styles.landscapePane];
  const vehicle = applyLearnedValues(session.vehicle, values, session.vehicle.updatedAt);
  const knownCount = getGearRatios(vehicle).length;

  return (
    <Screen
      title={title}
      backButton="close"
      isWide={isLandscape}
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
      <View style={[styles.pane, isLandscape && styles.landscapePanes]}>
        <View style={paneStyle}>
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
          {children}
          <SummaryChart vehicle={vehicle} samples={samples} />
        </View>
        <View style={paneStyle}>
          <GearTable vehicle={vehicle} renderGearAction={renderGearAction} />
        </View>
      </View>
    </Screen>
  );
}

function describeOutcome(vehicleName: string, knownCount: number, gearCount: number): string {
  if (knownCount === 0) return 'Drive needs at least one gear.';
  const saved = `Saved to ${vehicleName}.`;
  return knownCount === gearCount ? saved : `${saved} Add the rest any time.`;
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.gap },
  landscapePanes: { flexDirection: 'row' },
  landscapePane: { flex: 1 },
});
