import { ImageFormat } from '@shopify/react-native-skia';

import {
  STORY_CONTENT,
  STORY_SIZE,
  STORY_SPACING,
  STORY_TEXT,
} from '../../constants/storyTheme';
import type { StorySubject } from '../../types/story';
import { createAlbumBlock } from './albumLayout';
import { stackBlocks } from './blocks';
import { drawBackground } from './drawBackground';
import { rasterize } from './graphics';
import { createTextBlock } from './paragraphs';
import { createTierListBlock } from './tierListLayout';
import type { DrawingContext, StoryAssets } from './types';

const PREVIEW_SCALE = 0.6;
const PREVIEW_QUALITY = 92;

export interface Story {
  subject: StorySubject;
  /** Empty for none. A tier list shows no excerpt. */
  excerpt: string;
  handle: string;
  /** The line under the handle that names the app. */
  attribution: string;
}

const drawStory = (
  context: DrawingContext,
  { subject, excerpt, handle, attribution }: Story,
): void => {
  const signature = stackBlocks([
    { height: STORY_SPACING.lg },
    createTextBlock(context, `@${handle}`, STORY_TEXT.handle),
    createTextBlock(context, attribution, STORY_TEXT.attribution),
  ]);
  const maxHeight = STORY_CONTENT.height - signature.height;
  const column = stackBlocks([
    subject.type === 'album'
      ? createAlbumBlock(context, subject, excerpt, maxHeight)
      : createTierListBlock(context, subject, maxHeight),
    signature,
  ]);

  drawBackground(context, subject.type === 'album' ? subject.album : undefined);
  column.draw(Math.round((STORY_SIZE.height - column.height) / 2));
};

const encodeStory = (
  story: Story,
  assets: StoryAssets,
  output: { scale: number; format: ImageFormat; quality?: number },
): string => {
  const { scale, format, quality } = output;
  const image = rasterize(
    STORY_SIZE.width * scale,
    STORY_SIZE.height * scale,
    canvas => {
      canvas.scale(scale, scale);
      drawStory({ ...assets, canvas }, story);
    },
  );
  const base64 = image.encodeToBase64(format, quality);
  image.dispose();
  return base64;
};

/** Returns the full-size PNG in base64. */
export const renderStoryPng = (story: Story, assets: StoryAssets): string =>
  encodeStory(story, assets, { scale: 1, format: ImageFormat.PNG });

/** Returns the data URI of a smaller JPEG, which encodes fast enough to follow typing. */
export const renderStoryPreview = (story: Story, assets: StoryAssets): string =>
  `data:image/jpeg;base64,${encodeStory(story, assets, {
    scale: PREVIEW_SCALE,
    format: ImageFormat.JPEG,
    quality: PREVIEW_QUALITY,
  })}`;
