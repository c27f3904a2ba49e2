import { getStoryCoverUrl } from '@fullspin/contract/media';
import { Skia, type SkImage } from '@shopify/react-native-skia';
import axios from 'axios';

import type { StorySubject } from '../types/story';
import { getTierAlbums } from '../utils/listEdits';

const COVER_TIMEOUT_MS = 15_000;

export interface StoryCovers {
  coversByAlbumId: Map<string, SkImage>;
  /** True if an album has a cover that failed to load. */
  hasMissingCovers: boolean;
}

// `Skia.Data.fromURI` is not used, because on a phone it never rejects.
const downloadImage = async (url: string): Promise<SkImage> => {
  const { data } = await axios.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: COVER_TIMEOUT_MS,
  });
  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(new Uint8Array(data)),
  );
  if (!image) {
    throw new Error(`Cannot decode ${url}`);
  }
  return image;
};

export const downloadStoryCovers = async (
  apiUrl: string,
  subject: StorySubject,
): Promise<StoryCovers> => {
  const albums =
    subject.type === 'album' ? [subject.album] : getTierAlbums(subject.tiers);
  const coversByAlbumId = new Map<string, SkImage>();
  const results = await Promise.allSettled(
    albums.map(async ({ id, coverUrl }) => {
      if (coverUrl !== null) {
        const path =
          subject.type === 'album' ? getStoryCoverUrl(coverUrl) : coverUrl;
        coversByAlbumId.set(id, await downloadImage(apiUrl + path));
      }
    }),
  );
  return {
    coversByAlbumId,
    hasMissingCovers: results.some(result => result.status === 'rejected'),
  };
};
