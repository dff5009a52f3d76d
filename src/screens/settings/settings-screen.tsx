import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { SPEED_UNIT_LABELS } from '../../domain/format/speed-unit';
import { SPEED_UNITS } from '../../domain/settings/settings';
import { useAppState, useIsUnlocked, useSettings } from '../../state/app-state-context';
import { isSpeedLocked } from '../../state/connection/connection-state';
import { useActiveEffect } from '../../state/use-active-effect';
import { useSelector } from '../../state/use-selector';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ListGroup } from '../../ui/layout/list-group';
import { ListRow } from '../../ui/layout/list-row';
import { Notice } from '../../ui/layout/notice';
import { Screen } from '../../ui/layout/screen';
import { SectionHeader } from '../../ui/layout/section-header';
import { IconRings, StatusView } from '../../ui/layout/status-view';
import { AppearanceSettings } from './appearance-settings';
import { GBarSettings } from './g-bar-settings';
import { LedSettings } from './led-settings';
import { PurchaseSettings } from './purchase-settings';
import { RevMatchSettings } from './rev-match-settings';
import { useUpdateSettings } from './use-update-settings';

const UNIT_OPTIONS = SPEED_UNITS.map((value) => ({ value, label: SPEED_UNIT_LABELS[value] }));

export function SettingsScreen(): ReactElement {
  const { speedUnit, lastAdapterName } = useSettings();
  const { connection } = useAppState();
  const isUnlocked = useIsUnlocked();
  const updateSettings = useUpdateSettings();
  // The lock is on the screen itself, so no route to it can bypass the lock.
  const isLocked = useSelector(connection.state, isSpeedLocked);
  // Polling continues, so that driving off with Settings open locks them.
  useActiveEffect(connection.requestPolling);

  if (isLocked) {
    return (
      <Screen title="Settings">
        <StatusView
          illustration={<IconRings icon={Lock} />}
          title="Stop the car to open Settings"
          message="They unlock by themselves as soon as you have stopped."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Settings">
      <AppearanceSettings />
      <LedSettings />
      {isUnlocked ? (
        <>
          <RevMatchSettings />
          <GBarSettings />
        </>
      ) : (
        <Notice
          icon={LockOpen}
          iconColour="green"
          title="The upgrade adds more"
          message="The LED bar while you drive, the G bar, and the rev-match indicator with a sound and a score for each downshift."
        >
          <Button
            label="See the upgrade"
            variant="secondary"
            onPress={() => router.navigate('/upgrade')}
          />
        </Notice>
      )}
      <SectionHeader title="Units" />
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={speedUnit}
        onChange={(unit) => updateSettings({ speedUnit: unit })}
      />
      <SectionHeader title="Adapter and safety" />
      <ListGroup>
        <ListRow
          icon={Bluetooth}
          label="Adapter"
          value={lastAdapterName ?? undefined}
          onPress={() => router.navigate('/connect')}
        />
        <ListRow
          icon={ShieldAlert}
          label="Safety notice"
          onPress={() => router.navigate('/safety')}
        />
      </ListGroup>
      <PurchaseSettings />
    </Screen>
  );
}
