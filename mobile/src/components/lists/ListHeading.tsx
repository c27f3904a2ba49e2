import type { List } from '@fullspin/contract/lists';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import MemberRow from '../MemberRow';
import ListStatus from './ListStatus';

interface Props {
  list: List;
}

const ListHeading = ({ list }: Props): ReactElement => (
  <>
    <View style={styles.heading}>
      <AppText role="heading" variant="figure">
        {list.title}
      </AppText>
      <ListStatus list={list} />
    </View>
    <MemberRow user={list.author} />
  </>
);

export default ListHeading;

const styles = StyleSheet.create({
  heading: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
