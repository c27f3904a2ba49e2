import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsStorageWritable } from '../../redux/persistence/storageHealth';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import Touchable from '../Touchable';

interface Props {
  onDiscard: () => void;
}

const DraftStatus = ({ onDiscard }: Props): ReactElement => {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const isStorageWritable = useAppSelector(selectIsStorageWritable);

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

  if (!isStorageWritable) {
    return <ErrorText message={t('common.storageBanner')} />;
  }
  return (
    <>
      <AppText variant="label" color="secondary">
        {t('log.draftSaved')}
      </AppText>
      <Touchable
        aria-label={t('log.discardDraft')}
        onPress={confirmDiscard}
        style={styles.button}
      >
        <AppText variant="label" color="link">
          {t('common.discard')}
        </AppText>
      </Touchable>
    </>
  );
};

export default memo(DraftStatus);

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
});
