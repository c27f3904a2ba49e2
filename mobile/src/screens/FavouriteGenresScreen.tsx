import { updateProfileSchema } from '@fullspin/contract/profiles';
import type { ReactElement } from 'react';

import Button from '../components/Button';
import ErrorText from '../components/ErrorText';
import GenrePicker from '../components/profile/GenrePicker';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { useAppSelector } from '../hooks/useAppStore';
import { useForm } from '../hooks/useForm';
import { useTranslation } from '../hooks/useTranslation';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { useUpdateProfileMutation } from '../redux/api/profile';
import { selectProfile } from '../redux/session';
import type { StackScreenProps } from '../types/navigation';

const FavouriteGenresScreen = ({
  navigation,
}: StackScreenProps<'FavouriteGenres'>): ReactElement => {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfile);
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    schema: updateProfileSchema,
    initialValues: { favouriteGenres: profile?.favouriteGenres ?? [] },
    onSubmit: async input => {
      await updateProfile(input).unwrap();
      allowLeaving();
      navigation.goBack();
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  return (
    <Screen title={t('settings.genresTitle')}>
      <ScrollContent>
        <GenrePicker
          value={form.values.favouriteGenres}
          error={form.getFieldError('favouriteGenres')}
          onChange={genres => form.setFieldValue('favouriteGenres', genres)}
        />
        <ErrorText message={form.submitError} />
        <Button
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScrollContent>
    </Screen>
  );
};

export default FavouriteGenresScreen;
