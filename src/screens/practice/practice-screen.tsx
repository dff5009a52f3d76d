import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/format/format-number';
import type { Vehicle } from '../../domain/vehicle/vehicle';
import { useActiveVehicle, useAppState } from '../../state/app-state-context';
import { DRIVE_PAGE_SIZE } from '../../state/practice/practice-history';
import { useHistoryQuery } from '../../state/practice/use-history-query';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { SectionHeader } from '../../ui/layout/section-header';
import { IconRings, StatusView } from '../../ui/layout/status-view';
import { SPACING } from '../../ui/tokens';
import { NoVehicleScreen } from '../shared/no-vehicle-screen';
import { DriveRow } from './drive-row';
import { TrendCard } from './trend-card';

export function PracticeScreen(): ReactElement {
  const vehicle = useActiveVehicle();
  if (!vehicle) {
    return (
      <NoVehicleScreen
        title="Practice"
        message="Practice shows the drives of the active vehicle."
      />
    );
  }
  return <DriveList vehicle={vehicle} />;
}

function DriveList({ vehicle: { id, name } }: { vehicle: Vehicle }): ReactElement {
  const { practice } = useAppState();
  const [limit, setLimit] = useState(DRIVE_PAGE_SIZE);
  const overview = useHistoryQuery(useCallback(() => practice.getOverview(id), [id, practice]));
  const drives = useHistoryQuery(
    useCallback(() => practice.getLatestDrives(id, limit), [id, limit, practice]),
  );

  if (overview.driveCount === 0) {
    return (
      <Screen
        title="Practice"
        footer={<Button label="Start a drive" onPress={() => router.replace('/drive')} />}
      >
        <StatusView
          illustration={<IconRings icon={ChartLine} />}
          title="No drives yet"
          message="Every downshift in Drive is scored and saved here, so you can keep your eyes on the road."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Practice" isScrollable={false}>
      <FlatList
        data={drives}
        keyExtractor={(drive) => String(drive.id)}
        renderItem={({ item }) => <DriveRow drive={item} />}
        // Doubling keeps the total work of scrolling to the end proportional to the list's length.
        onEndReached={() => setLimit(Math.max(limit, 2 * drives.length))}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <TrendCard vehicleName={name} overview={overview} />
            <SectionHeader title={formatCount(overview.driveCount, 'drive')} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.tight },
  header: { gap: SPACING.tight, paddingBottom: 4 },
});
