import type { Album } from '@fullspin/contract/albums';
import { ClipOp, Skia, TextAlign } from '@shopify/react-native-skia';

import { STORY_COLORS } from '../../constants/storyTheme';
import { RECORD_COLORS } from '../../constants/theme';
import { getArtworkPalette, getInitials, RECORD_GEOMETRY } from '../artwork';
import { createFill, createStroke, drawScaledImage } from './graphics';
import { layoutParagraph } from './paragraphs';
import type { DrawingContext } from './types';

/** Below this size in pixels, the sleeve shows initials in place of the title. */
const FULL_TITLE_MIN_SIZE = 110;

const drawSleeve = (
  context: DrawingContext,
  album: Album,
  size: number,
): void => {
  const { canvas } = context;
  const { background, foreground } = getArtworkPalette(album.id);
  const { center, vinylRadius, grooveRadii, labelRadius, holeRadius } =
    RECORD_GEOMETRY;
  const groovePaint = createStroke(RECORD_COLORS.groove, size / 250);
  const circles = [
    { radius: vinylRadius, paint: createFill(RECORD_COLORS.vinyl) },
    ...grooveRadii.map(radius => ({ radius, paint: groovePaint })),
    { radius: labelRadius, paint: createFill(foreground) },
    { radius: holeRadius, paint: createFill(background) },
  ];

  canvas.drawPaint(createFill(background));
  for (const { radius, paint } of circles) {
    canvas.drawCircle(center * size, center * size, radius * size, paint);
  }

  const isLarge = size >= FULL_TITLE_MIN_SIZE;
  const margin = size * 0.08;
  layoutParagraph(
    context,
    isLarge ? album.title : getInitials(album.title),
    {
      fontSizes: [size * (isLarge ? 0.125 : 0.28)],
      weight: 800,
      lineHeight: 1.2,
      preferredLineCount: 3,
      maxLineCount: 3,
      color: foreground,
    },
    size - margin * 2,
    TextAlign.Left,
  ).paint(canvas, margin, margin);
};

/** Draws the album's cover, or its sleeve if no cover was loaded. */
export const drawCover = (
  context: DrawingContext,
  album: Album,
  { left, top, size }: { left: number; top: number; size: number },
): void => {
  const { canvas, coversByAlbumId } = context;
  const bounds = Skia.XYWHRect(0, 0, size, size);
  const radius = Math.sqrt(size);
  const outline = Skia.RRectXY(bounds, radius, radius);
  const cover = coversByAlbumId.get(album.id);

  canvas.save();
  canvas.translate(left, top);
  canvas.clipRRect(outline, ClipOp.Intersect, true);
  if (cover) {
    drawScaledImage(canvas, cover, size);
  } else {
    drawSleeve(context, album, size);
  }
  // The edge separates a black cover from the background.
  canvas.drawRRect(outline, createStroke(STORY_COLORS.coverEdge, 3));
  canvas.restore();
};
