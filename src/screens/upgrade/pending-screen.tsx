import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../state/app-state-context';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { RestoreCodeCard } from '../shared/purchase/restore-code-card';
import { RESULT_TEXTS } from '../shared/purchase/result-text';
import { ResultNotice, ResultView } from '../shared/purchase/result-view';

export function PendingScreen(): ReactElement {
  const { entitlement } = useAppState();
  const { operation, result } = useSnapshot(entitlement.state);

  return (
    <Screen
      title="Upgrade"
      footer={
        <Button
          label={operation ? 'Checking…' : 'Check again'}
          isBusy={operation !== null}
          onPress={() => entitlement.restore()}
        />
      }
    >
      {result && result !== 'pending' && <ResultNotice {...RESULT_TEXTS[result]} />}
      <ResultView
        {...RESULT_TEXTS.pending}
        message="Some banks take a few days. The app unlocks by itself once the payment arrives."
      />
      <RestoreCodeCard />
    </Screen>
  );
}
