import type { ModerationTarget } from '@fullspin/contract/moderation';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import AppText from '../AppText';
import Avatar from '../Avatar';
import MemberRow from '../MemberRow';

const REPORTED_AVATAR_SIZE = 160;

interface Props {
  target: ModerationTarget;
  /** Details and actions, shown under the content. */
  children: ReactNode;
}

const TargetCard = ({ target, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const { author, content, targetType, isAuthorSuspended } = target;

  return (
    <View style={styles.card}>
      <MemberRow
        user={author}
        trailing={
          isAuthorSuspended && (
            <AppText variant="label" color="danger">
              {t('moderation.suspendedLabel')}
            </AppText>
          )
        }
      />
      <View style={styles.details}>
        <View style={styles.content}>
          <AppText variant="label" color="secondary">
            {joinDetails([
              t(`moderation.targetTypes.${targetType}`),
              content?.isHidden && t('moderation.hiddenLabel'),
              !content && t('moderation.removedLabel'),
            ])}
          </AppText>
          {targetType === 'profile' && author.avatarKey !== null && (
            <Avatar user={author} size={REPORTED_AVATAR_SIZE} />
          )}
          {Boolean(content?.title) && (
            <AppText isBold>{content?.title}</AppText>
          )}
          {Boolean(content?.body) && <AppText>{content?.body}</AppText>}
        </View>
        {children}
      </View>
    </View>
  );
};

export default TargetCard;

const styles = StyleSheet.create({
  card: {
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.control,
  },
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  content: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.well,
  },
});
