export const buildSearchUrl = (q, parameters = {}) =>
  `/catalogue/search?${new URLSearchParams({ q, ...parameters })}`;

/** Returns the first page of results that `client` gets for `q`. */
export const searchItems = async (client, q, type = 'album') => {
  const { status, body } = await client.get(buildSearchUrl(q, { type }));
  if (status !== 200) {
    throw new Error(`Search returned ${status}: ${JSON.stringify(body)}`);
  }
  return body.items;
};

export const searchIds = async (client, q, type) =>
  (await searchItems(client, q, type)).map(item => item.id);
