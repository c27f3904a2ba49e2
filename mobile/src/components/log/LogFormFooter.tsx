import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDialog } from '../../hooks/useDialog';
import Button from '../Button';
import ErrorText from '../ErrorText';

interface Props {
  error: string | undefined;
  canSave: boolean;
  hasDraft: boolean;
  onSave: () => void;
  onDiscard: () => void;
}

const LogFormFooter = ({
  error,
  canSave,
  hasDraft,
  onSave,
  onDiscard,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingBottom = isKeyboardVisible ? SPACING.sm : bottomInset;

  const confirmDiscard = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('log.discardDraftTitle'),
      message: t('log.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  };

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <ErrorText message={error} />
      <View style={styles.buttons}>
        {hasDraft && (
          <Button
            label={t('common.discard')}
            accessibilityLabel={t('log.discardDraft')}
            variant="secondary"
            onPress={confirmDiscard}
          />
        )}
        <Button
          label={t('common.save')}
          isDisabled={!canSave}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </View>
  );
};

export default LogFormFooter;

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  save: { flex: 1 },
});
