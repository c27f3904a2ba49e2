import { GENRES } from '@fullspin/contract/genres';
import { RATING_SORTS, type RatingGroup } from '@fullspin/contract/ratedAlbums';
import { STAR_VALUES } from '@fullspin/contract/stars';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import type { RatingFilter } from '../../redux/api/diary';
import ChipRow from '../ChipRow';
import DecadeFilterChip from '../DecadeFilterChip';
import GenreFilterChip from '../GenreFilterChip';
import MenuChip from '../MenuChip';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

interface Props {
  filter: RatingFilter;
  onChange: (filter: RatingFilter) => void;
  /** The menus offer the genres and decades of these groups, and the selected ones. */
  groups: RatingGroup[];
}

const RatingFilterChips = ({
  filter,
  onChange,
  groups,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const genres = new Set([...groups, filter].map(({ genre }) => genre));
  const decades = new Set(
    [...groups, filter].flatMap(({ decade }) => decade ?? []),
  );

  return (
    <View style={styles.chips}>
      <ChipRow>
        <MenuChip
          title={t('diary.ratings.sortBy')}
          icon={ArrowDownUp}
          options={RATING_SORTS.map(sort => ({
            value: sort,
            label: t(`diary.ratings.sorts.${sort}`),
          }))}
          value={filter.sort}
          onChange={sort => onChange({ ...filter, sort })}
        />
        <MenuChip
          title={t('diary.ratings.stars')}
          options={[
            { value: null, label: t('diary.ratings.anyStars') },
            ...DESCENDING_STAR_VALUES.map(count => ({
              value: count,
              label: t('common.stars', { count }),
            })),
          ]}
          value={filter.stars}
          onChange={stars => onChange({ ...filter, stars })}
        />
        <GenreFilterChip
          genres={GENRES.filter(genre => genres.has(genre))}
          value={filter.genre}
          onChange={genre => onChange({ ...filter, genre })}
        />
        <DecadeFilterChip
          decades={[...decades].sort((a, b) => b - a)}
          value={filter.decade}
          onChange={decade => onChange({ ...filter, decade })}
        />
      </ChipRow>
    </View>
  );
};

export default RatingFilterChips;

const styles = StyleSheet.create({
  chips: { paddingTop: SPACING.xs },
});
