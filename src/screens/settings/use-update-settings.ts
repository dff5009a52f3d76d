import type { Settings } from '../../domain/settings/settings';
import { useAppState } from '../../state/app-state-context';
import { trySave } from '../../ui/toast';

/** Returns a function that saves changes at once, and tells the user if that fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const { settings } = useAppState();
  return (changes) => trySave(() => settings.update(changes));
}
