/** Follows `nextCursor` from the first page of `url`, which must have a query string. */
export const fetchAllItems = async (client, url) => {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await client.get(`${url}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
};
