import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from './AppText';

interface Props {
  message: string | false | null | undefined;
}

/** An inline error that screen readers announce when it appears. */
const ErrorText = ({ message }: Props): ReactElement | null => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  ) : null;
};

export default ErrorText;
