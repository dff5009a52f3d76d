import { useCallback, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio/vanilla';

/**
 * Returns a value derived from a valtio proxy, and re-renders only when that value changes.
 * `useSnapshot` would re-render the LED bar for every rpm, not for every segment.
 */
export function useSelector<State extends object, Value extends string | number | boolean | null>(
  state: State,
  selectValue: (state: State) => Value,
): Value {
  const subscribeToState = useCallback(
    (listener: () => void) => subscribe(state, listener),
    [state],
  );
  return useSyncExternalStore(subscribeToState, () => selectValue(state));
}
