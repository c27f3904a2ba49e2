import { useMemo } from 'react';

import { getLocale } from '../locales/i18n';
import { toLocalDate } from '../utils/dates';
import { type Formatters, getFormatters } from '../utils/formatters';
import { useTranslation } from './useTranslation';

interface LocalizedFormatters extends Formatters {
  /** "now", "5m", "3h" or "2d", and a date after a week. */
  formatAge(timestamp: string): string;
}

export const useFormatters = (): LocalizedFormatters => {
  const { t, language } = useTranslation();
  const formatters = getFormatters(getLocale(language));

  return useMemo(
    () => ({
      ...formatters,
      formatAge: timestamp => {
        const minutes = Math.floor(
          (Date.now() - Date.parse(timestamp)) / 60_000,
        );
        const hours = Math.floor(minutes / 60);
        const days = Math.floor(hours / 24);
        if (days >= 7) {
          return formatters.formatShortDate(toLocalDate(new Date(timestamp)));
        }
        if (days >= 1) {
          return t('common.ageInDays', { days });
        }
        if (hours >= 1) {
          return t('common.ageInHours', { hours });
        }
        return minutes >= 1
          ? t('common.ageInMinutes', { minutes })
          : t('common.now');
      },
    }),
    [formatters, t],
  );
};
