import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useLogMenu } from '../../hooks/useLogMenu';
import { useTranslation } from '../../hooks/useTranslation';
import type { LocalLog } from '../../redux/outbox/projections';
import { getMatchExcerpt } from '../../utils/diarySearch';
import { isDeepEqual } from '../../utils/isDeepEqual';
import AlbumRow from '../AlbumRow';
import AppText from '../AppText';
import Cover from '../Cover';
import RowMenuButton from '../RowMenuButton';
import ListenDay from './ListenDay';
import ListenMarks from './ListenMarks';

interface Props {
  log: LocalLog;
  searchTerms: string[];
}

const ListenRow = ({ log, searchTerms }: Props): ReactElement => {
  const { t } = useTranslation();
  const openLogMenu = useLogMenu();
  const excerpt = getMatchExcerpt(log, searchTerms);

  return (
    <AlbumRow
      album={log.album}
      hasBookmark={false}
      leading={
        <>
          <ListenDay date={log.listenedOn} />
          <Cover album={log.album} size={SIZES.rowCover} />
        </>
      }
      trailing={
        <View style={styles.menu}>
          <RowMenuButton
            label={t('diary.logOptions', { title: log.album.title })}
            onPress={() => openLogMenu(log)}
          />
        </View>
      }
    >
      <ListenMarks log={log} />
      {excerpt !== null && (
        <AppText variant="label" numberOfLines={2}>
          {excerpt}
        </AppText>
      )}
    </AlbumRow>
  );
};

// After a new log, a refetch returns every other log as a new object.
export default memo(ListenRow, isDeepEqual);

const styles = StyleSheet.create({
  // The touch target extends into the row's edge padding.
  menu: { marginRight: -SPACING.md },
});
