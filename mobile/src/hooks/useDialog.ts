import type { LucideIcon } from 'lucide-react-native';
import { createContext, useMemo } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface DialogOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** If defined, the option is a radio button. */
  isSelected?: boolean;
}

export interface DialogRequest<Value> {
  /** `alert` is a centred question with buttons; `menu` is a list at the bottom of the screen. */
  layout: 'alert' | 'menu';
  title: string;
  message?: string;
  options: DialogOption<Value>[];
  cancelLabel?: string;
}

/** Resolves with the chosen option's value, or undefined if the dialog is dismissed. */
export type ShowDialog = <Value>(
  request: DialogRequest<Value>,
) => Promise<Value | undefined>;

export const DialogContext = createContext<ShowDialog | null>(null);

interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Dialogs {
  showDialog: ShowDialog;
  showMenu<Value>(
    title: string,
    options: DialogOption<Value>[],
  ): Promise<Value | undefined>;
  askConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export const useDialog = (): Dialogs => {
  const showDialog = useRequiredContext(DialogContext);
  return useMemo(
    () => ({
      showDialog,
      showMenu: (title, options) =>
        showDialog({ layout: 'menu', title, options }),
      askConfirmation: async ({ confirmLabel, isDestructive, ...request }) => {
        const options = [{ value: true, label: confirmLabel, isDestructive }];
        return (
          (await showDialog({ ...request, layout: 'alert', options })) ?? false
        );
      },
    }),
    [showDialog],
  );
};
