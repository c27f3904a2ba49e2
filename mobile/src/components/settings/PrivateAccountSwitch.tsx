import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import { useUpdateProfileMutation } from '../../redux/api/profile';
import { selectProfile } from '../../redux/session';
import ErrorText from '../ErrorText';
import SwitchRow from '../SwitchRow';

/** Shows the state that the server has confirmed, so that it never claims privacy too early. */
const PrivateAccountSwitch = (): ReactElement => {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const requireMember = useRequireMember();
  const getErrorMessage = useErrorMessage();
  const profile = useAppSelector(selectProfile);
  const [updateProfile, { error }] = useUpdateProfileMutation();

  const changePrivacy = async (isPrivate: boolean): Promise<void> => {
    const isConfirmed =
      isPrivate ||
      (await askConfirmation({
        title: t('settings.goPublicTitle'),
        message: t('settings.goPublicMessage'),
        confirmLabel: t('settings.goPublic'),
      }));
    if (isConfirmed) {
      await updateProfile({ isPrivate });
    }
  };

  return (
    <>
      <SwitchRow
        icon={Lock}
        label={t('settings.privateAccount')}
        description={t('settings.privateAccountHint')}
        value={profile?.isPrivate ?? false}
        onChange={isPrivate => requireMember(() => changePrivacy(isPrivate))}
      />
      <ErrorText message={error && getErrorMessage(error)} />
    </>
  );
};

export default PrivateAccountSwitch;
