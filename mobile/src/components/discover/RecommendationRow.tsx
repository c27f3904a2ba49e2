import type { Recommendation } from '@fullspin/contract/discover';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AlbumRow from '../AlbumRow';
import AppText from '../AppText';
import IconButton from '../IconButton';

interface Props {
  recommendation: Recommendation;
  onDismiss: () => void;
}

const RecommendationRow = ({
  recommendation: { album, reason },
  onDismiss,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <AlbumRow
      album={album}
      trailing={
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            label={t('discover.dismissAlbum', { title: album.title })}
            color="secondary"
            onPress={onDismiss}
          />
        </View>
      }
    >
      <AppText variant="label">
        {reason.friendRatingCount > 0
          ? t('discover.friendReason', { count: reason.friendRatingCount })
          : t('discover.genreReason', {
              genre: t(`genrePhrases.${reason.genre}`),
            })}
      </AppText>
    </AlbumRow>
  );
};

export default RecommendationRow;

const styles = StyleSheet.create({
  // The icon's touch target supplies part of the row's edge padding.
  dismiss: { marginRight: -SPACING.row },
});
