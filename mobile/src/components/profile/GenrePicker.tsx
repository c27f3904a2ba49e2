import { type Genre, GENRES } from '@fullspin/contract/genres';
import { LIMITS } from '@fullspin/contract/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Chip from '../Chip';
import ErrorText from '../ErrorText';

interface Props {
  value: Genre[];
  onChange: (genres: Genre[]) => void;
  error?: string;
}

const GenrePicker = ({ value, onChange, error }: Props): ReactElement => {
  const { t } = useTranslation();
  const isFull = value.length >= LIMITS.favouriteGenreMaxCount;

  return (
    <View style={styles.picker}>
      <AppText role="heading" isBold>
        {t('auth.favouriteGenres')}
      </AppText>
      <AppText variant="label" color="secondary">
        {t('auth.genreHint', { limit: LIMITS.favouriteGenreMaxCount })}
      </AppText>
      <View style={styles.chips}>
        {GENRES.map(genre => {
          const isSelected = value.includes(genre);
          return (
            <Chip
              key={genre}
              role="checkbox"
              label={t(`genres.${genre}`)}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? value.filter(other => other !== genre)
                    : [...value, genre],
                )
              }
            />
          );
        })}
      </View>
      <ErrorText message={error} />
    </View>
  );
};

export default GenrePicker;

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
