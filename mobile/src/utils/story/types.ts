import type {
  SkCanvas,
  SkImage,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

export interface StoryAssets {
  /** Undefined for the system fonts. */
  fonts: { provider: SkTypefaceFontProvider; families: string[] } | undefined;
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
