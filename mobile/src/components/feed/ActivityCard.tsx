import type { FeedItem } from '@fullspin/contract/feed';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import ListPreview from '../lists/ListPreview';
import ActivityHeader from './ActivityHeader';
import LogActivityBody from './LogActivityBody';

interface Props {
  item: FeedItem;
}

const ActivityCard = ({ item }: Props): ReactElement => (
  <View role="article" style={styles.card}>
    <ActivityHeader item={item} />
    {'list' in item ? (
      <ListPreview list={item.list} />
    ) : (
      <LogActivityBody activity={item} />
    )}
  </View>
);

export default memo(ActivityCard);

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
