import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export type ShowToast = (
  message: string,
  action?: ToastAction,
  position?: 'top' | 'bottom',
) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const useToast = (): ShowToast => useRequiredContext(ToastContext);
