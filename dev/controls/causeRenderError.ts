import type { Stores } from '../../src/stores/createStores';

/** Opens a dialog whose title throws when `DialogHost` reads it, below the error boundary. */
export function causeRenderError({ dialog }: Stores): Promise<void> {
  return new Promise((resolve) => {
    void dialog.getState().requestConfirmation({
      kind: 'notice',
      message: '',
      confirmLabel: '',
      get title(): string {
        // React renders again before it gives up, so the dialog closes only after this task.
        setTimeout(() => {
          dialog.getState().closeDialog(false);
          resolve();
        });
        throw new Error('causeRenderError was called.');
      },
    });
  });
}
