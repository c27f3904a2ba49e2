import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import { useOpenThreadMutation } from '../../redux/api/chat';
import Button from '../Button';

interface Props {
  userId: string;
  style?: StyleProp<ViewStyle>;
}

const MessageButton = ({ userId, style }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const showError = useErrorToast();
  const [openThread, { isLoading }] = useOpenThreadMutation();

  const openChat = (): void => {
    openThread(userId)
      .unwrap()
      .then(
        ({ id }) => navigation.navigate('Chat', { threadId: id }),
        showError,
      );
  };

  return (
    <Button
      label={t('chat.message')}
      variant="secondary"
      size="small"
      isDisabled={isLoading}
      onPress={() => requireMember(openChat)}
      style={style}
    />
  );
};

export default MessageButton;
