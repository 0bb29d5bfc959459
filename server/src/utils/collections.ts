export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize)
    chunks.push(items.slice(index, index + chunkSize));
  return chunks;
}

export function listIds(records: readonly { id: string }[]): string[] {
  return records.map(record => record.id);
}
