import type { User } from '@fullspin/contract/profiles';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBlockUser } from '../../hooks/useBlockUser';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useTranslation } from '../../hooks/useTranslation';
import IconButton from '../IconButton';

interface Props {
  user: User;
}

/** The Report and Block buttons in the header of another user's profile. */
const SafetyButtons = ({ user }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openReport = useOpenReport();
  const blockUser = useBlockUser();
  const { id, handle } = user;

  const closeProfile = (): void => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <>
      <IconButton
        icon={Flag}
        label={t('profile.reportUser', { handle })}
        onPress={() => openReport({ targetType: 'profile', targetId: id })}
      />
      <IconButton
        icon={Ban}
        label={t('profile.blockUser', { handle })}
        onPress={() => blockUser(user, closeProfile)}
      />
    </>
  );
};

export default SafetyButtons;
