import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSnapshot } from 'valtio';

import { findRestoreCodeError, normaliseRestoreCode } from '../../domain/purchase/restore-code';
import { useAppState } from '../../state/app-state-context';
import { Button } from '../../ui/controls/button';
import { FieldError } from '../../ui/controls/field-error';
import { TextField } from '../../ui/controls/text-field';
import { Screen } from '../../ui/layout/screen';
import { RESULT_TEXTS, type ResultText } from '../shared/purchase/result-text';
import { ResultView } from '../shared/purchase/result-view';
import { UnlockedScreen } from '../shared/purchase/unlocked-screen';
import { useResultLifecycle } from '../shared/purchase/use-result-lifecycle';

const TITLE = 'Restore purchases';
const UNKNOWN_CODE_MESSAGE = 'No purchase has this code. Check it against your receipt.';
const SEARCHING_TEXT: ResultText = {
  icon: Search,
  iconColour: 'muted',
  title: 'Looking for your purchase…',
  message: 'This needs an internet connection and can take a few seconds.',
};

/** Tries the stored restore code on opening, then takes a typed one. */
export function RestoreScreen(): ReactElement {
  const { entitlement } = useAppState();
  const { isUnlocked, operation, result } = useSnapshot(entitlement.state);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: { validate: (code) => findRestoreCodeError(normaliseRestoreCode(code)) ?? true },
  });
  useResultLifecycle();

  useEffect(() => void entitlement.restore(), [entitlement]);

  const submitCode = handleSubmit(async ({ code }) => {
    Keyboard.dismiss();
    await entitlement.restore(normaliseRestoreCode(code));
    if (entitlement.state.result === 'not-found') {
      setError('code', { message: UNKNOWN_CODE_MESSAGE });
    }
  });

  if (isUnlocked) return <UnlockedScreen title={TITLE} />;
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Restore with code" isBusy={operation !== null} onPress={submitCode} />}
    >
      <ResultView {...(operation ? SEARCHING_TEXT : RESULT_TEXTS[result ?? 'not-found'])} />
      <TextField
        label="Restore code"
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType="ascii-capable"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitCode()}
        isInvalid={fieldState.invalid}
      />
      <FieldError message={fieldState.error?.message} />
    </Screen>
  );
}
