export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'text/csv' | 'text/plain';
  content: string;
}

export type SystemSettingsPage = 'app' | 'bluetooth' | 'location';

export interface SystemUi {
  /** Shows the system alert for a destructive action, and resolves to true if the user confirms. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  openSystemSettings(page: SystemSettingsPage): void;
  playHaptic(): void;
  isInForeground(): boolean;
  /** Android also reports a system dialog as background. Returns an unsubscribe function. */
  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void;
}
