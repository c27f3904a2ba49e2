/** Builds a Listen Later item whose album id is its title, added on `day` of January 2026. */
export const buildItem = (
  title,
  { day = 1, note = null, ...albumFields } = {},
) => ({
  album: {
    id: title,
    title,
    artistId: '1',
    artistName: 'Various',
    releaseDate: null,
    genre: null,
    coverUrl: null,
    ...albumFields,
  },
  note,
  addedAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
});
