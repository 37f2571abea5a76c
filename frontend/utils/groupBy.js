/**
 * Keeps the order of `items`, both among the groups and within each.
 *
 * @template Item, Key
 * @param {Item[]} items
 * @param {(item: Item) => Key} getKey
 * @returns {Map<Key, Item[]>}
 */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}
