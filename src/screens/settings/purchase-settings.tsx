import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { ListGroup } from '../../ui/layout/list-group';
import { ListRow } from '../../ui/layout/list-row';
import { Notice } from '../../ui/layout/notice';
import { SectionHeader } from '../../ui/layout/section-header';
import { RestoreCodeCard } from '../shared/purchase/restore-code-card';

const PRIVACY_TEXT =
  'Your vehicles, settings and drives stay on this phone and in its own backups. Our server ' +
  'records a purchase without your name, email or IP address. Stripe takes the payment, so it ' +
  'knows who paid, and its receipt carries your restore code.';

export function PurchaseSettings(): ReactElement {
  return (
    <>
      <SectionHeader title="Purchases" />
      <RestoreCodeCard />
      <ListGroup>
        <ListRow
          icon={KeyRound}
          label="Restore purchases"
          onPress={() => router.navigate('/restore')}
        />
      </ListGroup>
      <Notice icon={ShieldCheck} iconColour="muted" title="Privacy" message={PRIVACY_TEXT} />
    </>
  );
}
