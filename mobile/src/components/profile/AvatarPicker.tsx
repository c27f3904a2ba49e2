import { LIMITS } from '@fullspin/contract/limits';
import type { User } from '@fullspin/contract/profiles';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '../../api/apiError';
import { SIZES, SPACING } from '../../constants/theme';
import { useDevice } from '../../hooks/useDevice';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import { useUploadAvatarMutation } from '../../redux/api/profile';
import Avatar from '../Avatar';
import Button from '../Button';
import ErrorText from '../ErrorText';

interface Props {
  user: Pick<User, 'id' | 'displayName' | 'avatarKey'>;
  onChange: (avatarKey: string | null) => void;
  /** Lets the form hold back its submit button until the upload has settled. */
  onUploadingChange: (isUploading: boolean) => void;
}

/** Picks and uploads a photo. A refusal or a failure leaves the avatar as it was. */
const AvatarPicker = ({
  user,
  onChange,
  onUploadingChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { photoLibrary } = useDevice();
  const getErrorMessage = useErrorMessage();
  const [uploadAvatar, { isLoading }] = useUploadAvatarMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  const pickPhoto = async (): Promise<void> => {
    const tooLargeMessage = t('auth.photoTooLarge', {
      megabytes: LIMITS.avatarMaxBytes / 2 ** 20,
      megapixels: LIMITS.imageMaxPixels / 1e6,
    });
    setErrorMessage(undefined);
    try {
      const result = await photoLibrary.pickPhoto();
      if (result.status !== 'picked') {
        setErrorMessage(
          result.status === 'denied' ? t('auth.photoDenied') : undefined,
        );
      } else if ((result.file.sizeBytes ?? 0) > LIMITS.avatarMaxBytes) {
        setErrorMessage(tooLargeMessage);
      } else {
        onUploadingChange(true);
        onChange((await uploadAvatar(result.file).unwrap()).avatarKey);
      }
    } catch (error) {
      setErrorMessage(
        toApiError(error).code === 'payload_too_large'
          ? tooLargeMessage
          : getErrorMessage(error),
      );
    } finally {
      onUploadingChange(false);
    }
  };

  return (
    <View style={styles.picker}>
      <Avatar user={user} size={SIZES.profileAvatar} />
      <View style={styles.buttons}>
        <Button
          label={t(user.avatarKey ? 'auth.changePhoto' : 'auth.addPhoto')}
          variant="link"
          size="small"
          isLoading={isLoading}
          onPress={pickPhoto}
        />
        {user.avatarKey !== null && (
          <Button
            label={t('auth.removePhoto')}
            variant="link"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
};

export default AvatarPicker;

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
