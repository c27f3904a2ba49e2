import { z } from 'zod';

import { albumSchema } from './albums';
import { createUniqueArraySchema } from './arrays';
import { timestampSchema } from './dates';
import { createFieldError } from './errors';
import { catalogueIdSchema, uuidSchema } from './ids';
import { LIMITS } from './limits';
import { userSchema } from './profiles';
import { createTextSchema } from './text';

/** The route prefix of each list type. */
export const LIST_PATHS = {
  tierlist: '/tierlists',
  ranking: '/rankings',
} as const;
export type ListType = keyof typeof LIST_PATHS;

const listStateSchema = z.enum(['draft', 'published']);
export type ListState = z.infer<typeof listStateSchema>;

const listFieldsSchema = z.object({
  id: z.string(),
  author: userSchema,
  title: z.string(),
  state: listStateSchema,
  visibility: z.enum(['public', 'hidden']),
  albumCount: z.number(),
  updatedAt: timestampSchema,
});

const tierSchema = z.object({
  /** The tier's position in the whole list, from 0. */
  index: z.number(),
  label: z.string(),
  albumCount: z.number(),
  albums: z.array(albumSchema),
});
export type Tier = z.infer<typeof tierSchema>;

const tierListSchema = listFieldsSchema.extend({
  type: z.literal('tierlist'),
  artistId: z.string(),
  artistName: z.string(),
  tiers: z.array(tierSchema),
});
export type TierList = z.infer<typeof tierListSchema>;

const rankingSchema = listFieldsSchema.extend({
  type: z.literal('ranking'),
  albums: z.array(albumSchema),
});
export type Ranking = z.infer<typeof rankingSchema>;

export const listSchema = z.discriminatedUnion('type', [
  tierListSchema,
  rankingSchema,
]);
export type List = z.infer<typeof listSchema>;

export const SUMMARY_TIER_COUNT = 3;
export const SUMMARY_ALBUM_COUNT = 5;

/** A list truncated to its first non-empty tiers and first albums. Its counts are of the whole list. */
export const listSummarySchema = listSchema;
export type ListSummary = List;

const listInputSchema = z.object({
  /** The list to create or replace. With a client-generated id, a repeated request is idempotent. */
  id: uuidSchema.optional(),
  title: createTextSchema(1, LIMITS.listTitleMaxLength),
  state: listStateSchema.default('draft'),
});

export const tierInputSchema = z.object({
  label: createTextSchema(1, LIMITS.tierLabelMaxLength),
  albumIds: z.array(catalogueIdSchema),
});
export type TierInput = z.infer<typeof tierInputSchema>;

export const getTierAlbumIds = (tiers: TierInput[]): string[] =>
  tiers.flatMap(tier => tier.albumIds);

export const saveTierListSchema = listInputSchema.extend({
  artistId: catalogueIdSchema,
  tiers: createUniqueArraySchema(
    tierInputSchema,
    LIMITS.tierMinCount,
    LIMITS.tierMaxCount,
  )
    .refine(
      tiers => getTierAlbumIds(tiers).length <= LIMITS.tierListAlbumMaxCount,
      createFieldError('too_many', LIMITS.tierListAlbumMaxCount),
    )
    .refine(tiers => {
      const albumIds = getTierAlbumIds(tiers);
      return new Set(albumIds).size === albumIds.length;
    }, createFieldError('duplicate_items')),
});
export type SaveTierListInput = z.infer<typeof saveTierListSchema>;

export const saveRankingSchema = listInputSchema.extend({
  albumIds: createUniqueArraySchema(
    catalogueIdSchema,
    0,
    LIMITS.rankingAlbumMaxCount,
  ),
});
export type SaveRankingInput = z.infer<typeof saveRankingSchema>;

export const setListStateSchema = z.strictObject({ state: listStateSchema });
