import Repeat2 from 'lucide-react-native/icons/repeat-2';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import type { LocalLog } from '../../redux/outbox/projections';
import WaitingLabel from '../log/WaitingLabel';
import Stars from '../Stars';

const ICON_PROPS = { color: COLORS.secondary, size: SIZES.smallIcon };

interface Props {
  log: LocalLog;
}

/** A log's stars, its relisten and review marks, and its sync state. */
const ListenMarks = ({ log }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.marks}>
      {log.stars !== null && <Stars value={log.stars} />}
      {log.isRelisten && (
        <View accessible role="img" aria-label={t('log.relisten')}>
          <Repeat2 {...ICON_PROPS} />
        </View>
      )}
      {log.review !== null && (
        <View accessible role="img" aria-label={t('diary.reviewed')}>
          <TextAlignStart {...ICON_PROPS} />
        </View>
      )}
      {log.isWaitingToSync && <WaitingLabel />}
    </View>
  );
};

export default ListenMarks;

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
});
