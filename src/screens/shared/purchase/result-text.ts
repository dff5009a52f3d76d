import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { PurchaseResult } from '../../../state/purchases/entitlement-state';
import type { ColourName } from '../../../ui/tokens';

export interface ResultText {
  icon: LucideIcon;
  iconColour: ColourName;
  title: string;
  message: string;
}

export const UNLOCKED_TEXT: ResultText = {
  icon: Check,
  iconColour: 'green',
  title: 'Everything is unlocked',
  message: 'The RPM LED bar, the rev-match indicator and the G-force bar are yours to keep.',
};

export const RESULT_TEXTS: Record<PurchaseResult, ResultText> = {
  purchased: { ...UNLOCKED_TEXT, title: 'Purchase complete' },
  restored: { ...UNLOCKED_TEXT, title: 'Purchase restored' },
  pending: {
    icon: Clock,
    iconColour: 'amber',
    title: 'Payment pending',
    message: 'Some banks take a few days. Restore again once the payment has arrived.',
  },
  cancelled: {
    icon: CircleX,
    iconColour: 'muted',
    title: 'Purchase cancelled',
    message: 'You haven’t been charged. The gear display stays free.',
  },
  'payment-failed': {
    icon: CircleAlert,
    iconColour: 'red',
    title: 'Payment didn’t go through',
    message: 'You haven’t been charged. Buy again to use another way to pay.',
  },
  'store-unavailable': {
    icon: CloudOff,
    iconColour: 'amber',
    title: 'Store unavailable, try later',
    message: 'Check your internet connection. The rest of the app works without it.',
  },
  'browser-unavailable': {
    icon: CircleAlert,
    iconColour: 'red',
    title: 'Couldn’t open the checkout',
    message: 'It needs a web browser. Check that one is installed and allowed.',
  },
  unconfirmed: {
    icon: CloudOff,
    iconColour: 'amber',
    title: 'Store unavailable, try later',
    message: 'If you paid, tap Restore once you’re back online. You won’t be charged twice.',
  },
  'not-found': {
    icon: KeyRound,
    iconColour: 'muted',
    title: 'No purchase found',
    message: 'New phone, or reinstalled the app? Use the restore code on your payment receipt.',
  },
  revoked: {
    icon: Undo2,
    iconColour: 'amber',
    title: 'Purchase refunded',
    message: 'The payment was returned, so it no longer unlocks the app.',
  },
  'invalid-token': {
    icon: CircleAlert,
    iconColour: 'red',
    title: 'Couldn’t verify the purchase',
    message: 'Update the app, then restore your purchase. You won’t be charged twice.',
  },
  'save-failed': {
    icon: CircleAlert,
    iconColour: 'red',
    title: 'Couldn’t save on this phone',
    message: 'Free some storage, then try again. You won’t be charged twice.',
  },
};
