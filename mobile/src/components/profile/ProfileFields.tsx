import type { Profile } from '@fullspin/contract/profiles';
import type { ReactElement, ReactNode } from 'react';

import { VERBATIM_INPUT } from '../../constants/inputs';
import type { Form } from '../../hooks/useForm';
import { useTranslation } from '../../hooks/useTranslation';
import TextField from '../TextField';
import AvatarPicker from './AvatarPicker';
import GenrePicker from './GenrePicker';

export type ProfileValues = Pick<
  Profile,
  'handle' | 'displayName' | 'avatarKey' | 'favouriteGenres'
>;

interface Props<Values> {
  form: Form<Values>;
  /** Determines the colour of the initials avatar. */
  userId: string;
  onUploadingChange: (isUploading: boolean) => void;
  /** Further fields, between the name and the genres. */
  children?: ReactNode;
}

/** The fields that Onboarding and Edit profile share. */
const ProfileFields = <Values extends ProfileValues>({
  form,
  userId,
  onUploadingChange,
  children,
}: Props<Values>): ReactElement => {
  const { t } = useTranslation();
  const { displayName, avatarKey, favouriteGenres } = form.values;

  return (
    <>
      <AvatarPicker
        user={{ id: userId, displayName, avatarKey }}
        onChange={key => form.setFieldValue('avatarKey', key)}
        onUploadingChange={onUploadingChange}
      />
      <TextField
        label={t('auth.handle')}
        hint={t('auth.handleHint')}
        {...VERBATIM_INPUT}
        {...form.getTextFieldProps('handle')}
        onChangeText={text => form.setFieldValue('handle', text.toLowerCase())}
      />
      <TextField
        label={t('auth.displayName')}
        autoCapitalize="words"
        {...form.getTextFieldProps('displayName')}
      />
      {children}
      <GenrePicker
        value={favouriteGenres}
        error={form.getFieldError('favouriteGenres')}
        onChange={genres => form.setFieldValue('favouriteGenres', genres)}
      />
    </>
  );
};

export default ProfileFields;
