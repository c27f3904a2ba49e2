import {
  AGREEMENT_MIN_ALBUM_COUNT,
  type Comparison,
} from '@fullspin/contract/compare';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfile } from '../../redux/session';
import AppText from '../AppText';
import Avatar from '../Avatar';

const AVATAR_SIZE = 56;

interface Props {
  comparison: Comparison;
}

const AgreementCard = ({
  comparison: { user, agreement, sharedAlbumCount },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const viewer = useAppSelector(selectProfile);

  return (
    <View style={styles.card}>
      <View style={styles.avatars}>
        {viewer && <Avatar user={viewer} size={AVATAR_SIZE} />}
        <Avatar user={user} size={AVATAR_SIZE} />
      </View>
      <AppText isBold isCentered>
        {t('compare.pair', { handle: user.handle })}
      </AppText>
      <AppText variant={agreement === null ? 'figure' : 'wordmark'} isCentered>
        {agreement === null
          ? t('compare.notEnough')
          : t('compare.percentage', { value: agreement })}
      </AppText>
      <AppText variant="secondary" color="secondary" isCentered>
        {agreement === null
          ? t('compare.notEnoughMessage', { limit: AGREEMENT_MIN_ALBUM_COUNT })
          : t('compare.agreement', { count: sharedAlbumCount })}
      </AppText>
    </View>
  );
};

export default AgreementCard;

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.well,
  },
  avatars: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
});
