import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useAppState } from '../../state/app-state-context';
import type { ConfirmationRequest } from '../../state/platform/system-ui';
import { useExclusiveAction } from '../../ui/use-exclusive-action';

/** While `isEnabled`, asks before any button or gesture closes the screen. */
export function useLeaveConfirmation(isEnabled: boolean, request: ConfirmationRequest): void {
  const { systemUi } = useAppState();
  const navigation = useNavigation();
  const runExclusively = useExclusiveAction();
  usePreventRemove(isEnabled, ({ data }) =>
    runExclusively(async () => {
      if (await systemUi.requestConfirmation(request)) navigation.dispatch(data.action);
    }),
  );
}
