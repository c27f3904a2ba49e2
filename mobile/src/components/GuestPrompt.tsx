import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { useTranslation } from '../hooks/useTranslation';
import Button from './Button';
import EmptyState from './EmptyState';
import ScrollContent from './ScrollContent';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** What a guest sees on a tab that needs an account. */
const GuestPrompt = (props: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState {...props}>
        <Button
          label={t('common.signIn')}
          onPress={() => navigation.navigate('Welcome')}
        />
      </EmptyState>
    </ScrollContent>
  );
};

export default GuestPrompt;
