import { createProfileSchema } from '@fullspin/contract/profiles';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import Button from '../components/Button';
import ErrorText from '../components/ErrorText';
import IconButton from '../components/IconButton';
import ProfileFields, {
  type ProfileValues,
} from '../components/profile/ProfileFields';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { useAppDispatch } from '../hooks/useAppStore';
import { useForm } from '../hooks/useForm';
import { useSignOut } from '../hooks/useSignOut';
import { useTranslation } from '../hooks/useTranslation';
import { useCreateProfileMutation } from '../redux/api/profile';
import { completeOnboarding } from '../redux/sessionThunks';

const INITIAL_VALUES: ProfileValues = {
  handle: '',
  displayName: '',
  avatarKey: null,
  favouriteGenres: [],
};

const OnboardingScreen = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmSignOut = useSignOut();
  const [createProfile] = useCreateProfileMutation();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({
    schema: createProfileSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: async input =>
      dispatch(completeOnboarding(await createProfile(input).unwrap())),
  });

  return (
    <Screen
      title={t('auth.onboardingTitle')}
      left={
        <IconButton
          icon={X}
          label={t('settings.signOut')}
          onPress={confirmSignOut}
        />
      }
    >
      <ScrollContent>
        <ProfileFields
          form={form}
          userId=""
          onUploadingChange={setIsUploading}
        />
        <ErrorText message={form.submitError} />
        <Button
          label={t('auth.finishOnboarding')}
          isDisabled={isUploading}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScrollContent>
    </Screen>
  );
};

export default OnboardingScreen;
