import type { Album } from '@fullspin/contract/albums';
import { LIMITS } from '@fullspin/contract/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AlbumRow from '../AlbumRow';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';

interface Props {
  value: Album[];
  onChange: (albums: Album[]) => void;
  onAdd: () => void;
}

const PinnedAlbumsField = ({ value, onChange, onAdd }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText role="heading" isBold>
        {t('profile.favouriteAlbums')}
      </AppText>
      <AppText variant="label" color="secondary">
        {t('profile.pinHint', { limit: LIMITS.pinnedAlbumMaxCount })}
      </AppText>
      <View style={styles.rows}>
        {value.map(album => (
          <AlbumRow
            key={album.id}
            album={album}
            trailing={
              <IconButton
                icon={X}
                label={t('profile.unpinAlbum', { title: album.title })}
                color="secondary"
                onPress={() =>
                  onChange(value.filter(({ id }) => id !== album.id))
                }
              />
            }
          />
        ))}
      </View>
      {value.length < LIMITS.pinnedAlbumMaxCount && (
        <Button
          label={t('profile.pinAlbum')}
          icon={Plus}
          variant="secondary"
          size="small"
          onPress={onAdd}
        />
      )}
    </View>
  );
};

export default PinnedAlbumsField;

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  // A row has its own edge padding, so the form's is cancelled.
  rows: { marginHorizontal: -SPACING.lg },
});
