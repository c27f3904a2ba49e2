/** Appends `item` to the group at `key`, creating the group if needed. */
export const addToGroup = <Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void => {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
};

export const groupBy = <Key, Item>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  items.forEach(item => addToGroup(groups, getKey(item), item));
  return groups;
};

export const splitArray = <Item>(items: Item[], chunkSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_value, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
