import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import { useTranslation } from 'react-i18next';

import { TranslationContext } from '../hooks/useTranslation';
import { i18n } from '../locales/i18n';

/** Calls react-i18next's hook once for the whole app, because each call copies the i18next instance when it mounts. */
const TranslationProvider = ({ children }: PropsWithChildren): ReactElement => {
  const { t } = useTranslation(undefined, { i18n });
  const { language } = i18n;
  const translation = useMemo(() => ({ t, language }), [t, language]);
  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
};

export default TranslationProvider;
