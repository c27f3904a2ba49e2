import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useTranslation } from '../hooks/useTranslation';
import Button from './Button';
import ErrorText from './ErrorText';

interface Props {
  message: string;
  isLoading: boolean;
  onRetry: () => void;
}

/** A one-line error with Retry, for a part of a screen whose rest is usable. */
const InlineRetry = ({ message, isLoading, onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <ErrorText message={message} />
      </View>
      <Button
        label={t('common.retry')}
        variant="secondary"
        size="small"
        isLoading={isLoading}
        onPress={onRetry}
      />
    </View>
  );
};

export default InlineRetry;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
});
