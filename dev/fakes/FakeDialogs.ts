import type { AlertOptions, ConfirmOptions, Dialogs } from '../../src/services/dialogs';
import { ObservableValue } from './ObservableValue';

interface OpenDialog extends AlertOptions, Partial<Omit<ConfirmOptions, keyof AlertOptions>> {
  closeDialog(isConfirmed: boolean): void;
}

export class FakeDialogs implements Dialogs {
  readonly openDialog = new ObservableValue<OpenDialog | null>(null);

  showAlert(options: AlertOptions): void {
    this.requestConfirmation(options);
  }

  requestConfirmation(options: AlertOptions | ConfirmOptions): Promise<boolean> {
    return new Promise(resolve => {
      const closeDialog = (isConfirmed: boolean) => {
        this.openDialog.setValue(null);
        resolve(isConfirmed);
      };
      this.openDialog.setValue({ ...options, closeDialog });
    });
  }
}
