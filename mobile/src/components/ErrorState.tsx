import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import {
  type ApiError,
  isAccessError,
  isUnreachableError,
} from '../api/apiError';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useTranslation } from '../hooks/useTranslation';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  error: ApiError;
  title?: string;
  onRetry: () => void;
}

const ErrorState = ({ error, title, onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={isUnreachableError(error) ? CloudOff : CircleAlert}
      title={
        title ??
        t(isAccessError(error) ? 'common.notAvailable' : 'common.loadFailed')
      }
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
};

export default ErrorState;
