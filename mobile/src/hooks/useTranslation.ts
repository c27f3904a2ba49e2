import type { TFunction } from 'i18next';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

interface Translation {
  t: TFunction;
  language: string;
}

export const TranslationContext = createContext<Translation | null>(null);

export const useTranslation = (): Translation =>
  useRequiredContext(TranslationContext);
