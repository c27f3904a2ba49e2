import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import IconButton from '../IconButton';

const LogPickerButton = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  return (
    <IconButton
      icon={Plus}
      label={t('log.logAnAlbum')}
      onPress={() => requireMember(() => navigation.navigate('LogPicker'))}
    />
  );
};

export default memo(LogPickerButton);
