import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMatchedPct, type PracticeDrive } from '../../domain/practice/review/practice-drive';
import { getGearRatios, type Vehicle } from '../../domain/vehicle/vehicle';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/controls/button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Divider } from '../../ui/layout/list-group';
import { Statistic } from '../../ui/layout/statistic';
import { HPattern } from '../../ui/motifs/h-pattern';
import { SPACING } from '../../ui/tokens';
import { TrendBars } from '../shared/trend-bars';
import { describeVehicle } from '../shared/vehicle-text';

const MIN_DISC_SIZE = 36;
const DISC_HEIGHT_SHARE = 0.06;
const MAX_DISPLAY_NAME_LENGTH = 18;

interface ActiveVehicleCardProps {
  vehicle: Vehicle;
  /** Empty until there is practice to show. */
  trend: readonly PracticeDrive[];
}

export function ActiveVehicleCard({ vehicle, trend }: ActiveVehicleCardProps): ReactElement {
  const discSize = Math.max(MIN_DISC_SIZE, useWindowDimensions().height * DISC_HEIGHT_SHARE);
  const knownGears = getGearRatios(vehicle).map(({ gear }) => gear);
  const lastDrive = trend.at(-1);

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="overline" colour="muted">
          Active vehicle
        </AppText>
        <AppText
          role="heading"
          variant={vehicle.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
        >
          {vehicle.name}
        </AppText>
        <AppText colour="muted">{describeVehicle(vehicle)}</AppText>
      </View>
      <View style={styles.pattern}>
        <HPattern
          gearCount={vehicle.gearCount}
          getMark={(gear) => (knownGears.includes(gear) ? 'known' : 'unknown')}
          discSize={discSize}
        />
      </View>
      {knownGears.length === 0 && (
        <>
          <AppText colour="muted" align="center">
            Drive needs at least one gear ratio.
          </AppText>
          <Button
            label="Set up the gears"
            onPress={() => router.navigate(`/vehicle-setup?vehicleId=${vehicle.id}`)}
          />
        </>
      )}
      {lastDrive && (
        <>
          <Divider />
          <Touchable
            label={`Last drive: ${getMatchedPct(lastDrive)} % matched`}
            onPress={() => router.navigate(`/review?driveId=${lastDrive.id}`)}
            style={styles.practice}
          >
            <Statistic
              value={String(getMatchedPct(lastDrive))}
              unit="%"
              label="Matched last drive"
            />
            <TrendBars drives={trend} height={44} barWidth={9} />
            <Icon source={ChevronRight} size={18} colour="muted" />
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.screen },
  pattern: { flexGrow: 1, justifyContent: 'center' },
  practice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
});
