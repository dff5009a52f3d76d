import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../../state/app-state-context';
import { Button } from '../../../ui/controls/button';
import { Columns } from '../../../ui/layout/columns';
import { Screen } from '../../../ui/layout/screen';
import { RestoreCodeCard } from './restore-code-card';
import { RESULT_TEXTS, UNLOCKED_TEXT } from './result-text';
import { ResultNotice, ResultView } from './result-view';

/** What Upgrade and Restore show once the app is unlocked. */
export function UnlockedScreen({ title }: { title: string }): ReactElement {
  const { result } = useSnapshot(useAppState().entitlement.state);
  const isSuccess = result === 'purchased' || result === 'restored';

  return (
    <Screen
      title={title}
      footer={
        <Columns>
          <Button label="Open Demo" variant="secondary" onPress={() => router.navigate('/demo')} />
          <Button label="Done" onPress={() => router.dismissTo('/')} />
        </Columns>
      }
    >
      {result && !isSuccess && <ResultNotice {...RESULT_TEXTS[result]} />}
      <ResultView {...(isSuccess ? RESULT_TEXTS[result] : UNLOCKED_TEXT)} />
      <RestoreCodeCard />
    </Screen>
  );
}
