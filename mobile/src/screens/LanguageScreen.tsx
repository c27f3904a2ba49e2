import { type Language, LANGUAGES } from '@fullspin/contract/languages';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import OptionRow from '../components/OptionRow';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useTranslation } from '../hooks/useTranslation';
import { preferencesChanged } from '../redux/preferences';

// Each language is named in itself, so that its speakers can find it.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

const LanguageScreen = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosenLanguage = useAppSelector(state => state.preferences.language);

  return (
    <Screen title={t('settings.language')}>
      <ScrollContent>
        <View role="radiogroup" aria-label={t('settings.language')}>
          {[null, ...LANGUAGES].map(language => (
            <OptionRow
              key={String(language)}
              label={
                language
                  ? LANGUAGE_NAMES[language]
                  : t('settings.deviceLanguage')
              }
              isSelected={language === chosenLanguage}
              onPress={() => dispatch(preferencesChanged({ language }))}
            />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
};

export default LanguageScreen;
