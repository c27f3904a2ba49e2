import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface Props {
  body: string;
  caption: string;
  isOwn: boolean;
  hasFailed?: boolean;
  onPress?: () => void;
}

const Bubble = ({
  body,
  caption,
  isOwn,
  hasFailed,
  onPress,
}: Props): ReactElement => {
  const style = [styles.message, isOwn && styles.ownMessage];
  const content = (
    <>
      <View style={[styles.bubble, isOwn && styles.ownBubble]}>
        <AppText selectable={!onPress}>{body}</AppText>
      </View>
      <AppText
        variant="time"
        color={hasFailed ? 'danger' : 'secondary'}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
};

export default Bubble;

const styles = StyleSheet.create({
  message: {
    maxWidth: '78%',
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
  },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.control,
  },
  ownBubble: { backgroundColor: COLORS.accent },
  caption: { marginTop: SPACING.xxs, marginHorizontal: SPACING.xs },
});
