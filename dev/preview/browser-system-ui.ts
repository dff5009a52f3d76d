import type { ConfirmationRequest, SystemUi } from '../../src/state/platform/system-ui';

/** The browser's nearest equivalents: a dialog for the alert and a download for the share sheet. */
export function createBrowserSystemUi(): SystemUi {
  return {
    requestConfirmation: showDialog,
    async shareFile({ fileName, mimeType, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    openSystemSettings: (page) =>
      window.alert(`A phone opens its ${page} settings here. Use the dev panel instead.`),
    playHaptic() {},
    isInForeground: () => !document.hidden,
    subscribeToForeground(listener) {
      const reportVisibility = (): void => listener(!document.hidden);
      document.addEventListener('visibilitychange', reportVisibility);
      return () => document.removeEventListener('visibilitychange', reportVisibility);
    },
  };
}

function showDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: ConfirmationRequest): Promise<boolean> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const appendElement = (tag: string, textContent: string): HTMLElement =>
    dialog.appendChild(Object.assign(document.createElement(tag), { textContent }));

  return new Promise((resolve) => {
    function closeDialog(isConfirmed: boolean): void {
      dialog.remove();
      resolve(isConfirmed);
    }
    appendElement('h2', title);
    appendElement('p', message);
    appendElement('button', cancelLabel).onclick = () => closeDialog(false);
    appendElement('button', confirmLabel).onclick = () => closeDialog(true);
    dialog.oncancel = () => closeDialog(false);
    dialog.showModal();
  });
}
