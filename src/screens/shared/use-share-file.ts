import { useAppState } from '../../state/app-state-context';
import type { SharedFile } from '../../state/platform/system-ui';
import { showToast } from '../../ui/toast';
import { useExclusiveAction } from '../../ui/use-exclusive-action';

/** Returns a function that opens the share sheet, and tells the user if that fails. */
export function useShareFile(): (file: SharedFile) => void {
  const { systemUi } = useAppState();
  const runExclusively = useExclusiveAction();
  return (file) =>
    runExclusively(() =>
      systemUi
        .shareFile(file)
        .catch(() =>
          showToast('error', 'Couldn’t share the file. Check that your phone has free storage.'),
        ),
    );
}
