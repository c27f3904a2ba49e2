// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { type Language, LANGUAGES } from '@fullspin/contract/languages';
import { createInstance } from 'i18next';

import { truncateText } from '../utils/excerpts';
import en from './en';
import es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const SHORT_TEXT_MAX_LENGTH = 40;

const DEVICE_LOCALE = new Intl.DateTimeFormat().resolvedOptions().locale;
const [deviceLanguageCode] = DEVICE_LOCALE.split('-');

export const DEVICE_LANGUAGE: Language =
  LANGUAGES.find(language => language === deviceLanguageCode) ?? 'en';

/** Returns the locale for dates and numbers: the device's regional variant if it is of `language`. */
export const getLocale = (language: string): string =>
  language === deviceLanguageCode ? DEVICE_LOCALE : language;

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: DEVICE_LANGUAGE,
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

// `{{title, short}}` keeps a long title from pushing the rest of its sentence out of view.
i18n.services.formatter?.add('short', (text: string) =>
  truncateText(text, SHORT_TEXT_MAX_LENGTH),
);

/** For text that an event handler produces. Rendered text needs `useTranslation`, which follows a change of language. */
export const { t } = i18n;
