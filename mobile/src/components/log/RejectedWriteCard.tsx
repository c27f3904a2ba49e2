import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import { useLogSheet } from '../../hooks/useLogSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { draftCleared, getDraftKey } from '../../redux/drafts';
import { getOperationAlbum } from '../../redux/outbox/operations';
import {
  type AlbumWrite,
  writeDiscarded,
  writeRetried,
} from '../../redux/outbox/outboxSlice';
import AppText from '../AppText';
import Button from '../Button';
import Cover from '../Cover';
import { toCorrectionRequest } from './correctionRequest';
import { useRejectionReason } from './useRejectionReason';

interface Props {
  write: AlbumWrite;
}

const RejectedWriteCard = ({ write }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { askConfirmation } = useDialog();
  const { openLogSheet } = useLogSheet();
  const reason = useRejectionReason(write);
  const album = getOperationAlbum(write.operation);
  const correction = toCorrectionRequest(write);
  const reviewBody = correction?.rejection?.values.body;
  const title = t(`log.rejected.${write.operation.type}`, {
    title: album.title,
  });

  const discardWrite = async (): Promise<void> => {
    const isConfirmed =
      !reviewBody ||
      (await askConfirmation({
        title: t('common.discardChangesTitle'),
        message: t('log.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (!isConfirmed) {
      return;
    }
    dispatch(writeDiscarded(write.id));
    if (correction) {
      dispatch(draftCleared(getDraftKey(correction.subject)));
    }
  };

  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    style: styles.button,
  } as const;
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.summary}>
        <Cover album={album} size={SIZES.rowAvatar} />
        <View style={styles.text}>
          <AppText isBold>{title}</AppText>
          <AppText variant="label" color="danger">
            {reason}
          </AppText>
        </View>
      </View>
      {Boolean(reviewBody) && (
        <AppText
          variant="secondary"
          color="secondary"
          numberOfLines={2}
          selectable
        >
          {reviewBody}
        </AppText>
      )}
      <View style={styles.buttons}>
        {correction && (
          <Button
            {...buttonProps}
            label={t('common.edit')}
            onPress={() => openLogSheet(correction)}
          />
        )}
        <Button
          {...buttonProps}
          label={t('common.retry')}
          onPress={() => dispatch(writeRetried(write.id))}
        />
        <Button
          {...buttonProps}
          label={t('common.discard')}
          onPress={discardWrite}
        />
      </View>
    </View>
  );
};

export default RejectedWriteCard;

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.well,
  },
  summary: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  button: { flexGrow: 1 },
});
