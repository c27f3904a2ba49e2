import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import ActionBar from '../ActionBar';
import Button from '../Button';
import type { ListSubmission } from './useListForm';

interface Props {
  submission: ListSubmission;
  hasAlbums: boolean;
}

const ListSaveBar = ({ submission, hasAlbums }: Props): ReactElement => {
  const { isPublished, pendingState, errorMessage, submitList } = submission;
  const { t } = useTranslation();

  return (
    <ActionBar
      errorMessage={
        isPublished && !hasAlbums ? t('lists.albumRequired') : errorMessage
      }
    >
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
    </ActionBar>
  );
};

export default ListSaveBar;

const styles = StyleSheet.create({
  button: { flex: 1 },
});
