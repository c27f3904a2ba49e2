import type { LucideIcon } from 'lucide-react-native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import EmptyState from '../EmptyState';

interface Props {
  title: string;
  message: string;
  icon?: LucideIcon;
}

const DiaryEmptyState = ({
  title,
  message,
  icon = NotebookText,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button
        label={t('diary.logListen')}
        icon={Plus}
        onPress={() => requireMember(() => navigation.navigate('LogPicker'))}
      />
      <Button
        label={t('diary.importHistory')}
        variant="secondary"
        onPress={() =>
          requireMember(() => navigation.navigate('HistoryImport'))
        }
      />
    </EmptyState>
  );
};

export default DiaryEmptyState;
