import { Skia, type SkParagraph, TextAlign } from '@shopify/react-native-skia';

import { STORY_CONTENT, type StoryTextStyle } from '../../constants/storyTheme';
import type { Block, DrawingContext } from './types';

/** Lays `text` out at the largest of the style's sizes that fits. */
export const layoutParagraph = (
  { fonts }: DrawingContext,
  text: string,
  style: StoryTextStyle,
  width: number,
  textAlign: TextAlign = TextAlign.Center,
): SkParagraph => {
  const buildParagraph = (fontSize: number, maxLines?: number): SkParagraph => {
    const paragraph = Skia.ParagraphBuilder.Make(
      // With an ellipsis and no line limit, Skia lays out a single line.
      { textAlign, maxLines, ellipsis: maxLines ? '…' : undefined },
      fonts?.provider,
    )
      .pushStyle({
        fontSize,
        fontFamilies: fonts?.families,
        fontStyle: { weight: style.weight },
        heightMultiplier: style.lineHeight,
        halfLeading: true,
        color: Skia.Color(style.color),
      })
      .addText(text)
      .build();
    paragraph.layout(width);
    return paragraph;
  };

  for (const fontSize of style.fontSizes) {
    const paragraph = buildParagraph(fontSize);
    if (paragraph.getLineMetrics().length <= style.preferredLineCount) {
      return paragraph;
    }
  }
  return buildParagraph(Math.min(...style.fontSizes), style.maxLineCount);
};

/** Returns centred text across the content area. */
export const createTextBlock = (
  context: DrawingContext,
  text: string,
  style: StoryTextStyle,
): Block => {
  const paragraph = layoutParagraph(context, text, style, STORY_CONTENT.width);
  return {
    height: paragraph.getHeight(),
    draw: top => paragraph.paint(context.canvas, STORY_CONTENT.left, top),
  };
};
