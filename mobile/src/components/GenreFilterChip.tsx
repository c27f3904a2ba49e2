import { type Genre, GENRES } from '@fullspin/contract/genres';
import type { ReactElement } from 'react';

import { useTranslation } from '../hooks/useTranslation';
import MenuChip from './MenuChip';

interface Props {
  value: Genre | null;
  onChange: (genre: Genre | null) => void;
  /** The genres to offer. Defaults to all of them. */
  genres?: readonly Genre[];
}

const GenreFilterChip = ({
  value,
  onChange,
  genres = GENRES,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <MenuChip
      title={t('filters.genre')}
      options={[
        { value: null, label: t('filters.allGenres') },
        ...genres.map(genre => ({ value: genre, label: t(`genres.${genre}`) })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
};

export default GenreFilterChip;
