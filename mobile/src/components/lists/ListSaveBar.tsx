import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import Button from '../Button';
import ErrorText from '../ErrorText';
import type { ListSubmission } from './useListForm';

interface Props {
  submission: ListSubmission;
  hasAlbums: boolean;
}

const ListSaveBar = ({ submission, hasAlbums }: Props): ReactElement => {
  const { isPublished, pendingState, errorMessage, submitList } = submission;
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ErrorText
        message={
          isPublished && !hasAlbums ? t('lists.albumRequired') : errorMessage
        }
      />
      <View style={styles.buttons}>
        {!isPublished && (
          <Button
            label={t('common.save')}
            variant="secondary"
            isDisabled={pendingState !== undefined}
            isLoading={pendingState === 'draft'}
            onPress={() => submitList('draft')}
            style={styles.button}
          />
        )}
        <Button
          label={t(isPublished ? 'common.save' : 'lists.publish')}
          isDisabled={pendingState !== undefined || !hasAlbums}
          isLoading={pendingState === 'published'}
          onPress={() => submitList('published')}
          style={styles.button}
        />
      </View>
    </View>
  );
};

export default ListSaveBar;

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.row,
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
