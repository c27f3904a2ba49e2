import { z } from 'zod';

export const artistDetailsSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The number of albums that are listed for the viewer. */
  albumCount: z.number(),
  /** The viewer's stars by album id, for the whole discography. Empty for a guest. */
  viewerStars: z.record(z.string(), z.number()),
});
export type ArtistDetails = z.infer<typeof artistDetailsSchema>;
