import type { TextInputProps } from 'react-native';

export const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;

export const EMAIL_INPUT = {
  ...VERBATIM_INPUT,
  autoComplete: 'email',
  inputMode: 'email',
} as const satisfies TextInputProps;

export const PASSWORD_INPUT = {
  ...VERBATIM_INPUT,
  autoComplete: 'current-password',
  secureTextEntry: true,
} as const satisfies TextInputProps;

export const CODE_INPUT = {
  autoComplete: 'one-time-code',
  inputMode: 'numeric',
} as const satisfies TextInputProps;

export const DOUBLE_TAP_TIMEOUT_MS = 300;
