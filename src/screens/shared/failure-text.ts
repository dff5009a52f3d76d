import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Unplug from 'lucide-react-native/icons/unplug';

import type { ConnectionFailure } from '../../state/connection/connection-state';
import type { SystemSettingsPage } from '../../state/platform/system-ui';

interface FailureText {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Set if the remedy is in the phone's settings. */
  settingsPage?: SystemSettingsPage;
}

const BLUETOOTH_TEXTS = {
  'permission-denied': {
    icon: BluetoothOff,
    title: 'Allow Bluetooth',
    message:
      'The app reads your revs and speed from the adapter over Bluetooth. Allow it in your phone’s settings, then come back.',
    settingsPage: 'app',
  },
  'powered-off': {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message:
      'The app reads your revs and speed from the adapter over Bluetooth. Turn it on, then come back.',
    settingsPage: 'bluetooth',
  },
  'location-off': {
    icon: MapPinOff,
    title: 'Turn on Location',
    message:
      'This version of Android finds Bluetooth devices only while Location is on. The app never reads where you are.',
    settingsPage: 'location',
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'No Bluetooth LE',
    message: 'This phone has no Bluetooth Low Energy, so it can’t talk to an adapter.',
  },
} satisfies Record<string, FailureText>;

const ADAPTER_TEXTS = {
  'not-an-adapter': {
    icon: CircleSlash,
    title: 'Not an OBD adapter',
    message: 'This device doesn’t work like an ELM327 adapter. Choose another from the list.',
  },
  'no-response': {
    icon: Unplug,
    title: 'No response',
    message:
      'Check that the adapter is plugged in and no other app is using it. Plugging it in again often helps.',
  },
  'ignition-off': {
    icon: KeyRound,
    title: 'Turn the ignition on',
    message: 'The adapter works, but the car isn’t answering. Start the engine, then try again.',
  },
  'not-responding': {
    icon: Unplug,
    title: 'Adapter not responding',
    message: 'Once you have stopped, check that the adapter is plugged in and the ignition is on.',
  },
} satisfies Record<string, FailureText>;

const VALUE_NAMES = { rpm: 'engine RPM', speed: 'road speed', throttle: 'throttle position' };

export function describeFailure(failure: ConnectionFailure): FailureText {
  if (failure.kind === 'bluetooth-unavailable') return BLUETOOTH_TEXTS[failure.availability];
  if (failure.kind !== 'unsupported-pid') return ADAPTER_TEXTS[failure.kind];
  return {
    icon: CircleSlash,
    title: `Unsupported PID ${failure.pid}`,
    message: `This car doesn’t report its ${VALUE_NAMES[failure.valueName]} over OBD-II, so the app can’t show its gear.`,
  };
}
