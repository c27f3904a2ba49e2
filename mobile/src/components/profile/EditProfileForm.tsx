import { type Album, albumSchema } from '@fullspin/contract/albums';
import { LIMITS } from '@fullspin/contract/limits';
import { updateProfileSchema } from '@fullspin/contract/profiles';
import type { UserProfile } from '@fullspin/contract/users';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../hooks/useTranslation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useUpdateProfileMutation } from '../../redux/api/profile';
import ActionBar from '../ActionBar';
import Button from '../Button';
import ScrollContent from '../ScrollContent';
import TextField from '../TextField';
import PinnedAlbumPicker from './PinnedAlbumPicker';
import PinnedAlbumsField from './PinnedAlbumsField';
import ProfileFields from './ProfileFields';

const formSchema = updateProfileSchema.extend({
  pinnedAlbums: albumSchema.array(),
});

interface Props {
  user: UserProfile;
}

const EditProfileForm = ({ user }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [updateProfile] = useUpdateProfileMutation();
  const [isUploading, setIsUploading] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  const form = useForm({
    schema: formSchema,
    initialValues: {
      handle: user.handle,
      displayName: user.displayName,
      avatarKey: user.avatarKey,
      bio: user.bio,
      favouriteGenres: user.favouriteGenres,
      pinnedAlbums: user.pinnedAlbums,
    },
    onSubmit: async ({ pinnedAlbums, ...fields }) => {
      const pinnedAlbumIds = pinnedAlbums.map(({ id }) => id);
      await updateProfile({ ...fields, pinnedAlbumIds }).unwrap();
      allowLeaving();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty && !isPicking);

  const pinAlbum = (album: Album): void => {
    const others = form.values.pinnedAlbums.filter(({ id }) => id !== album.id);
    void form.setFieldValue('pinnedAlbums', [...others, album]);
    setIsPicking(false);
  };

  return (
    <View style={styles.fill}>
      <View aria-hidden={isPicking} style={styles.fill}>
        <ScrollContent>
          <ProfileFields
            form={form}
            userId={user.id}
            onUploadingChange={setIsUploading}
          >
            <TextField
              label={t('profile.bio')}
              characterLimit={LIMITS.bioMaxLength}
              multiline
              {...form.getTextFieldProps('bio')}
            />
          </ProfileFields>
          <PinnedAlbumsField
            value={form.values.pinnedAlbums}
            onChange={albums => form.setFieldValue('pinnedAlbums', albums)}
            onAdd={() => setIsPicking(true)}
          />
        </ScrollContent>
        {/* An invalid field may be scrolled out of view, so the form also reports it here. */}
        <ActionBar
          errorMessage={
            form.submitCount > 0 && !form.isValid
              ? t('errors.validation_failed')
              : form.submitError
          }
        >
          <Button
            label={t('common.save')}
            isDisabled={isUploading}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
            style={styles.fill}
          />
        </ActionBar>
      </View>
      {isPicking && (
        <PinnedAlbumPicker
          onPick={pinAlbum}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
};

export default EditProfileForm;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
