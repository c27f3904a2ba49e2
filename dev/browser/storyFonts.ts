import type { StoryFonts } from '@fullspin/mobile/src/types/story';
import { Skia } from '@shopify/react-native-skia';

import { loadCanvasKit } from './canvasKit';

// A browser gives Skia no system fonts. Families are in fallback order.
const FONT_PATHS_BY_FAMILY = {
  Inter: [
    'inter/400Regular/Inter_400Regular.ttf',
    'inter/700Bold/Inter_700Bold.ttf',
    'inter/800ExtraBold/Inter_800ExtraBold.ttf',
  ],
  'Noto Sans JP': [
    'noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
    'noto-sans-jp/800ExtraBold/NotoSansJP_800ExtraBold.ttf',
  ],
  'Noto Color Emoji': [
    'noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
  ],
};

const createStoryFonts = async (): Promise<StoryFonts> => {
  await loadCanvasKit();
  const provider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    Object.entries(FONT_PATHS_BY_FAMILY).flatMap(([family, paths]) =>
      paths.map(async path => {
        const data = await Skia.Data.fromURI(`/vendor/fonts/${path}`);
        const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
        if (!typeface) {
          throw new Error(`Cannot decode the font ${path}`);
        }
        provider.registerFont(typeface, family);
      }),
    ),
  );
  return { provider, families: Object.keys(FONT_PATHS_BY_FAMILY) };
};

let storyFonts: StoryFonts | undefined;

/** Loads CanvasKit and the fonts when the first story is opened. */
export const loadStoryFonts = async (): Promise<StoryFonts> =>
  (storyFonts ??= await createStoryFonts());
