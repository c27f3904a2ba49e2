import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import ErrorText from '../ErrorText';

interface Props {
  error: string | undefined;
  canSave: boolean;
  onSave: () => void;
}

const LogFormFooter = ({ error, canSave, onSave }: Props): ReactElement => {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingBottom = isKeyboardVisible ? SPACING.sm : bottomInset;

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <ErrorText message={error} />
      <Button label={t('common.save')} isDisabled={!canSave} onPress={onSave} />
    </View>
  );
};

export default memo(LogFormFooter);

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
