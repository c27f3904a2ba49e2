import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { StoryFonts } from '../../types/story';

export interface StoryAssets {
  /** Undefined for the system fonts. */
  fonts: StoryFonts | undefined;
  coversByAlbumId: Map<string, SkImage>;
}

export interface DrawingContext extends StoryAssets {
  canvas: SkCanvas;
}

/** A measured part of the story's column. */
export interface Block {
  height: number;
  /** Absent for a gap. */
  draw?(top: number): void;
}
