import { COLORS } from './theme';

// Every length in this file is in pixels of the story image.

export const STORY_SIZE = { width: 1080, height: 1920 } as const;

/** Story apps draw their own controls over this much of the top and the bottom. */
const COVERED_HEIGHT = 250;
const CONTENT_MARGIN = 90;
const CONTENT_INSET = COVERED_HEIGHT + 20;

export const STORY_CONTENT = {
  left: CONTENT_MARGIN,
  top: CONTENT_INSET,
  width: STORY_SIZE.width - CONTENT_MARGIN * 2,
  height: STORY_SIZE.height - CONTENT_INSET * 2,
} as const;

export const STORY_SPACING = { xs: 8, sm: 14, md: 32, lg: 52 } as const;

export const STORY_COLORS = {
  /** From top to bottom. It keeps text legible over the colour of a white cover. */
  scrim: ['rgba(0, 0, 0, 0.55)', 'rgba(0, 0, 0, 0.9)'],
  coverEdge: 'rgba(255, 255, 255, 0.14)',
  well: 'rgba(255, 255, 255, 0.07)',
  secondary: 'rgba(255, 255, 255, 0.78)',
} as const;

export interface StoryTextStyle {
  /** Descending. The first size at which the text fits in `preferredLineCount` is used. */
  fontSizes: readonly number[];
  weight: 400 | 700 | 800;
  lineHeight: number;
  preferredLineCount: number;
  /** The limit at the smallest size, past which the text ends in an ellipsis. */
  maxLineCount: number;
  color: string;
}

export const STORY_TEXT = {
  title: {
    fontSizes: [76, 64, 54, 46],
    weight: 800,
    lineHeight: 1.16,
    preferredLineCount: 2,
    maxLineCount: 3,
    color: COLORS.text,
  },
  credit: {
    fontSizes: [42, 36, 32],
    weight: 400,
    lineHeight: 1.3,
    preferredLineCount: 1,
    maxLineCount: 2,
    color: STORY_COLORS.secondary,
  },
  excerpt: {
    fontSizes: [44, 40, 36, 32],
    weight: 400,
    lineHeight: 1.38,
    preferredLineCount: 5,
    maxLineCount: 10,
    color: COLORS.text,
  },
  handle: {
    fontSizes: [40],
    weight: 700,
    lineHeight: 1.2,
    preferredLineCount: 1,
    maxLineCount: 1,
    color: COLORS.text,
  },
  attribution: {
    fontSizes: [30],
    weight: 400,
    lineHeight: 1.5,
    preferredLineCount: 1,
    maxLineCount: 1,
    color: STORY_COLORS.secondary,
  },
  tierGrade: {
    fontSizes: [52],
    weight: 800,
    lineHeight: 1,
    preferredLineCount: 1,
    maxLineCount: 1,
    color: COLORS.page,
  },
  tierLabel: {
    fontSizes: [30, 26, 22],
    weight: 800,
    lineHeight: 1,
    preferredLineCount: 1,
    maxLineCount: 2,
    color: COLORS.page,
  },
} as const satisfies Record<string, StoryTextStyle>;
