import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { STORY_SIZE } from '../../constants/storyTheme';
import { COLORS, RADII } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTranslation } from '../../hooks/useTranslation';
import { renderStoryPreview, type Story } from '../../utils/story/renderStory';
import type { StoryAssets } from '../../utils/story/types';
import LoadingState from '../LoadingState';

const REDRAW_DEBOUNCE_MS = 250;

interface Props {
  story: Story;
  /** Undefined while loading. */
  assets: StoryAssets | undefined;
  height: number;
}

const StoryPreview = ({ story, assets, height }: Props): ReactElement => {
  const { t } = useTranslation();
  const debouncedStory = useDebouncedValue(story, REDRAW_DEBOUNCE_MS);
  const source = useMemo(
    () => assets && { uri: renderStoryPreview(debouncedStory, assets) },
    [debouncedStory, assets],
  );

  return (
    <View style={[styles.frame, { height }]}>
      {source ? (
        <Image
          accessible
          accessibilityLabel={t('story.preview')}
          source={source}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LoadingState />
      )}
    </View>
  );
};

export default StoryPreview;

const styles = StyleSheet.create({
  frame: {
    aspectRatio: STORY_SIZE.width / STORY_SIZE.height,
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: COLORS.control,
  },
});
