import { type ReactElement, useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../state/app-state-context';
import { UnlockedScreen } from '../shared/purchase/unlocked-screen';
import { useResultLifecycle } from '../shared/purchase/use-result-lifecycle';
import { OfferScreen } from './offer-screen';
import { PendingScreen } from './pending-screen';

export function UpgradeScreen(): ReactElement {
  const { entitlement } = useAppState();
  const { isUnlocked, purchaseStatus } = useSnapshot(entitlement.state);
  useResultLifecycle();

  useEffect(() => {
    if (!isUnlocked) void entitlement.loadProduct();
  }, [entitlement, isUnlocked]);

  if (isUnlocked) return <UnlockedScreen title="Upgrade" />;
  return purchaseStatus === 'pending' ? <PendingScreen /> : <OfferScreen />;
}
