import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LinkMetrics } from '../../state/connection/connection-state';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Columns } from '../../ui/layout/columns';
import { Notice } from '../../ui/layout/notice';
import { Statistic } from '../../ui/layout/statistic';
import { SPACING } from '../../ui/tokens';
import { LiveReadings } from './live-readings';
import { useSampleRate } from './use-sample-rate';

const LATENCY_WARNING_MS = 150;
/** A blip lasts 130–500 ms. At the first rate it always spans a reading; below the second, seldom two. */
const REV_MATCH_RATE_HZ = 10;
const COARSE_REV_MATCH_RATE_HZ = 6;

interface ReadyCardProps {
  adapterName: string | null;
  link: LinkMetrics;
}

export function ReadyCard({ adapterName, link }: ReadyCardProps): ReactElement {
  const latencyMs = Math.round(link.latencyMs);
  const readingsPerSecond = Math.max(1, Math.round(useSampleRate() ?? link.rpmReadingsPerSecond));
  const isSlow = latencyMs > LATENCY_WARNING_MS;

  return (
    <>
      <Card>
        <View accessible style={styles.heading}>
          <Icon source={CircleCheck} size={38} colour="green" />
          <View style={styles.headingText}>
            <AppText variant="title">Ready</AppText>
            <AppText colour="muted">
              {[adapterName ?? 'Adapter', link.protocolName].filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </View>
        <Columns>
          <Statistic
            value={String(latencyMs)}
            unit="ms"
            label="Round trip"
            colour={isSlow ? 'amber' : 'text'}
          />
          <Statistic value={String(readingsPerSecond)} unit="per second" label="Rev readings" />
        </Columns>
        <LiveReadings />
        <AppText colour="muted">{describeRate(readingsPerSecond)}</AppText>
      </Card>
      {isSlow && (
        <Notice
          icon={TriangleAlert}
          title="This connection is slow"
          message={`Each reading takes over ${LATENCY_WARNING_MS} ms, so the display will lag behind the car.`}
        />
      )}
    </>
  );
}

function describeRate(readingsPerSecond: number): string {
  if (readingsPerSecond >= REV_MATCH_RATE_HZ) return 'Fast enough for rev-matching.';
  if (readingsPerSecond >= COARSE_REV_MATCH_RATE_HZ) {
    return 'Usable for rev-matching, but it will miss quick blips.';
  }
  return 'Fine for showing the gear, but too slow for rev-matching.';
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  headingText: { flex: 1 },
});
