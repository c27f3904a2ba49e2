import type { Album } from '@fullspin/contract/albums';
import {
  addAlbumSchema,
  isValidReleaseYear,
} from '@fullspin/contract/catalogue';
import { createFieldError } from '@fullspin/contract/errors';
import { type Genre, GENRES } from '@fullspin/contract/genres';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorText from '../components/ErrorText';
import MenuChip from '../components/MenuChip';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import LikelyMatches from '../components/search/LikelyMatches';
import TextField from '../components/TextField';
import { useForm } from '../hooks/useForm';
import { useTranslation } from '../hooks/useTranslation';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { useAddAlbumMutation } from '../redux/api/catalogue';
import type { StackScreenProps } from '../types/navigation';

const formSchema = addAlbumSchema.extend({
  year: z
    .string()
    .trim()
    .refine(
      text => text === '' || isValidReleaseYear(Number(text)),
      createFieldError('invalid_year'),
    )
    .transform(text => (text === '' ? null : Number(text))),
});

const AddAlbumScreen = ({
  navigation,
  route,
}: StackScreenProps<'AddAlbum'>): ReactElement => {
  const { t } = useTranslation();
  const [addAlbum] = useAddAlbumMutation();
  const form = useForm({
    schema: formSchema,
    initialValues: {
      artistName: route.params?.artistName ?? '',
      title: route.params?.query ?? '',
      year: '',
      genre: null as Genre | null,
    },
    onSubmit: async input => openAlbum(await addAlbum(input).unwrap()),
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  const openAlbum = (album: Album): void => {
    allowLeaving();
    navigation.replace('Album', { albumId: album.id });
  };

  return (
    <Screen title={t('search.addAlbumTitle')}>
      <ScrollContent>
        <AppText color="secondary">{t('search.addAlbumIntro')}</AppText>
        <TextField
          label={t('search.artist')}
          autoCapitalize="words"
          autoCorrect={false}
          {...form.getTextFieldProps('artistName')}
        />
        <TextField
          label={t('search.albumTitle')}
          autoCapitalize="words"
          autoCorrect={false}
          {...form.getTextFieldProps('title')}
        />
        <LikelyMatches
          text={`${form.values.artistName} ${form.values.title}`}
          onSelect={openAlbum}
        />
        <TextField
          label={t('search.year')}
          inputMode="numeric"
          {...form.getTextFieldProps('year')}
        />
        <View style={styles.genre}>
          <MenuChip
            title={t('search.genre')}
            options={[
              { value: null, label: t('search.noGenre') },
              ...GENRES.map(genre => ({
                value: genre,
                label: t(`genres.${genre}`),
              })),
            ]}
            value={form.values.genre}
            onChange={genre => form.setFieldValue('genre', genre)}
          />
        </View>
        <ErrorText message={form.submitError} />
        <Button
          label={t('search.addAlbum')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScrollContent>
    </Screen>
  );
};

export default AddAlbumScreen;

const styles = StyleSheet.create({
  genre: { alignItems: 'flex-start' },
});
