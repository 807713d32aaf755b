import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends ConfirmationOptions {
  respond: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ confirmation?: OpenConfirmation }>(() => ({}));

export function cancelConfirmation(): void {
  useDialogStore.getState().confirmation?.respond(false);
}

/** Opens the confirmation dialog and resolves with the person's choice. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => {
    const respond = (isConfirmed: boolean): void => {
      useDialogStore.setState({ confirmation: undefined });
      resolve(isConfirmed);
    };
    useDialogStore.setState({ confirmation: { ...options, respond } });
  });
}
