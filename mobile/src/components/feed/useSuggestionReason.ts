import type { SuggestedUser } from '@fullspin/contract/users';

import { useTranslation } from '../../hooks/useTranslation';

export const useSuggestionReason = (): ((user: SuggestedUser) => string) => {
  const { t } = useTranslation();
  return ({ sharedGenres, displayName }) =>
    sharedGenres.length === 0
      ? displayName
      : t('feed.sharedGenres', {
          genres: sharedGenres
            .map(genre => t(`genrePhrases.${genre}`))
            .join(', '),
        });
};
