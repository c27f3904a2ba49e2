import type { FeedItem } from '@fullspin/contract/feed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Touchable from '../Touchable';
import ActivityMenuButton from './ActivityMenuButton';

const AVATAR_SIZE = 38;

interface Props {
  item: FeedItem;
}

const ActivityHeader = ({ item }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAge } = useFormatters();
  const isRelisten = item.type === 'log' && item.log.isRelisten;

  return (
    <View style={styles.header}>
      <Touchable
        onPress={() => navigation.navigate('User', { userId: item.actor.id })}
        style={styles.actor}
      >
        <Avatar user={item.actor} size={AVATAR_SIZE} />
        <View style={styles.text}>
          <AppText variant="secondary" color="secondary">
            <AppText variant="secondary" isBold>
              {item.actor.handle}
            </AppText>{' '}
            {t(`feed.${isRelisten ? 'relisten' : item.type}`)}
          </AppText>
          <AppText variant="time" color="secondary">
            {formatAge(item.createdAt)}
          </AppText>
        </View>
      </Touchable>
      <ActivityMenuButton item={item} />
    </View>
  );
};

export default ActivityHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  actor: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.row,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
