import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { formatPrice } from '../../domain/purchase/product';
import { useAppState } from '../../state/app-state-context';
import { Button } from '../../ui/controls/button';

export function BuyButton(): ReactElement {
  const { entitlement } = useAppState();
  const { productState, operation } = useSnapshot(entitlement.state);

  if (productState.phase !== 'ready') {
    const isLoading = productState.phase === 'loading';
    const label = isLoading ? 'Getting the price…' : 'Try again';
    return <Button label={label} isBusy={isLoading} onPress={entitlement.loadProduct} />;
  }

  const isBuying = operation === 'purchase';
  return (
    <Button
      label={isBuying ? 'Waiting for checkout…' : `Buy for ${formatPrice(productState.product)}`}
      isBusy={operation !== null}
      onPress={entitlement.purchase}
    />
  );
}
