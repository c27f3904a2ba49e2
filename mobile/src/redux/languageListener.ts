import { DEVICE_LANGUAGE, i18n } from '../locales/i18n';
import { preferencesChanged } from './preferences';
import type { RootState, StartListening } from './types';

const applyLanguage = ({ preferences }: RootState): void => {
  const language = preferences.language ?? DEVICE_LANGUAGE;
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
};

export const startLanguageListener = (
  startListening: StartListening,
  initialState: RootState,
): void => {
  applyLanguage(initialState);
  startListening({
    actionCreator: preferencesChanged,
    effect: (_action, { getState }) => applyLanguage(getState()),
  });
};
