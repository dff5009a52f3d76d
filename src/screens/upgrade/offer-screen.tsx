import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../state/app-state-context';
import type { EntitlementState, PurchaseResult } from '../../state/purchases/entitlement-state';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { Footnote } from '../../ui/layout/footnote';
import { Screen } from '../../ui/layout/screen';
import { useIsLandscape } from '../../ui/layout/use-is-landscape';
import { SPACING } from '../../ui/tokens';
import { RESULT_TEXTS } from '../shared/purchase/result-text';
import { ResultNotice } from '../shared/purchase/result-view';
import { BuyButton } from './buy-button';
import { FeatureCards } from './feature-cards';

/** Returns the last operation's result, or else one that came about in the background. */
function selectResult({
  result,
  productState,
  purchaseStatus,
}: EntitlementState): PurchaseResult | null {
  if (result) return result;
  if (productState.phase === 'unavailable') return 'store-unavailable';
  if (purchaseStatus === 'revoked') return 'revoked';
  return purchaseStatus === 'failed' ? 'payment-failed' : null;
}

export function OfferScreen(): ReactElement {
  const state = useSnapshot(useAppState().entitlement.state);
  const result = selectResult(state);
  const isLandscape = useIsLandscape();
  const ButtonGroup = isLandscape ? Columns : Fragment;

  return (
    <Screen
      // A new key scrolls back to the top, where the result appears.
      key={result}
      title="Upgrade"
      isWide={isLandscape}
      footer={
        <ButtonGroup>
          <BuyButton />
          <Button
            label="Restore"
            variant={isLandscape ? 'secondary' : 'plain'}
            isDisabled={state.operation === 'purchase'}
            onPress={() => router.navigate('/restore')}
          />
        </ButtonGroup>
      }
    >
      <View style={!isLandscape && styles.headline}>
        {result ? (
          <ResultNotice {...RESULT_TEXTS[result]} />
        ) : (
          <>
            <AppText role="heading" variant="display">
              Practise every{isLandscape ? ' ' : '\n'}downshift
            </AppText>
            <AppText variant="lead" colour="muted">
              One purchase. No subscription, no account.
            </AppText>
          </>
        )}
      </View>
      <FeatureCards />
      <Footnote>
        Reading your car needs a Bluetooth LE ELM327 adapter, sold separately. Rev-matching is for
        manual gearboxes.
      </Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As high as the headline, so that the cards stay in place when a result replaces it.
  headline: { minHeight: 114, justifyContent: 'center', gap: SPACING.tight },
});
