import type { Album } from '@fullspin/contract/albums';
import type { Tier } from '@fullspin/contract/lists';
import type { ReviewContent } from '@fullspin/contract/reviews';
import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

export interface StoryFonts {
  provider: SkTypefaceFontProvider;
  /** In fallback order. */
  families: string[];
}

export interface AlbumStorySubject {
  type: 'album';
  album: Album;
  stars: number | null;
  review: ReviewContent | null;
}

/** Holds the content instead of an id, so that a list can be shared unsaved or offline. */
export interface TierListStorySubject {
  type: 'tierList';
  title: string;
  artistName: string;
  tiers: Pick<Tier, 'label' | 'albums'>[];
}

export type StorySubject = AlbumStorySubject | TierListStorySubject;
