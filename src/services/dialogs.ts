export interface AlertOptions {
  title: string;
  message: string;
}

export interface ConfirmOptions extends AlertOptions {
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  showAlert(options: AlertOptions): void;
  /** Resolves to false when the dialog is cancelled or dismissed. */
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
}
