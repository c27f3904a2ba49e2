import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import { setLike } from '../../redux/likes';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface Props {
  reviewId: string;
  /** As the server reported it, like `likeCount`. */
  isLiked: boolean;
  likeCount: number;
}

const LikeButton = ({
  reviewId,
  isLiked: wasLiked,
  likeCount,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const showError = useErrorToast();
  const { formatNumber } = useFormatters();
  const isLiked =
    useAppSelector(state => state.likes[reviewId]?.isLiked) ?? wasLiked;
  const count = likeCount + Number(isLiked) - Number(wasLiked);

  const toggleLike = async (): Promise<void> => {
    const error = await dispatch(setLike(reviewId, !isLiked));
    if (error) {
      showError(error);
    }
  };

  return (
    <Touchable
      aria-label={t(isLiked ? 'album.unlike' : 'album.like', { count })}
      onPress={() => requireMember(toggleLike)}
      style={styles.button}
    >
      <Heart
        color={isLiked ? COLORS.danger : COLORS.text}
        fill={isLiked ? COLORS.danger : 'none'}
        size={22}
      />
      {count > 0 && (
        <AppText variant="secondary" isBold>
          {formatNumber(count)}
        </AppText>
      )}
    </Touchable>
  );
};

export default LikeButton;

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs + SPACING.xxs,
  },
});
