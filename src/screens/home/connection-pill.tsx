import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useAppState, useSettings } from '../../state/app-state-context';
import type { ConnectionState } from '../../state/connection/connection-state';
import { AppText } from '../../ui/app-text';
import { Touchable } from '../../ui/controls/touchable';
import { COLOURS, SIZES, SPACING, type ColourName } from '../../ui/tokens';
import { describeFailure } from '../shared/failure-text';

interface PillContent {
  colour: ColourName;
  text: string;
  detail?: string;
}

export function ConnectionPill(): ReactElement {
  const { status } = useSnapshot(useAppState().connection.state);
  const { lastAdapterId, lastAdapterName } = useSettings();
  const adapterName = lastAdapterId === null ? null : (lastAdapterName ?? 'Adapter');
  const { colour, text, detail } = describeStatus(status, adapterName);

  return (
    <Touchable
      label="Adapter connection"
      aria-valuetext={detail ? `${text}, ${detail}` : text}
      onPress={() => router.navigate('/connect')}
      style={styles.pill}
    >
      <View style={[styles.dot, { backgroundColor: COLOURS[colour] }]} />
      <AppText weight="medium" style={styles.text}>
        {text}
        {detail !== undefined && <AppText colour="muted">{`  ${detail}`}</AppText>}
      </AppText>
    </Touchable>
  );
}

function describeStatus(
  status: ConnectionState['status'],
  adapterName: string | null,
): PillContent {
  switch (status.phase) {
    case 'idle':
      return adapterName === null
        ? { colour: 'disabled', text: 'Connect an adapter' }
        : { colour: 'disabled', text: adapterName, detail: 'Not connected' };
    case 'connecting':
    case 'initialising':
      return { colour: 'amber', text: 'Connecting…' };
    case 'reconnecting':
      return { colour: 'amber', text: 'Reconnecting…' };
    case 'ready':
      return {
        colour: 'green',
        text: adapterName ?? 'Adapter',
        detail: `${Math.round(status.link.latencyMs)} ms`,
      };
    case 'failed':
      return { colour: 'red', text: describeFailure(status.failure).title };
  }
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.tight,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.card,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: COLOURS.surface,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  text: { flexShrink: 1 },
});
