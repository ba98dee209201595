export interface Section<Key, Item> {
  key: Key;
  data: Item[];
}

/** Groups `items` by key. Sections are in the order of their first item. */
export function groupIntoSections<Key, Item>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Section<Key, Item>[] {
  const sections = new Map<Key, Section<Key, Item>>();
  for (const item of items) {
    const key = getKey(item);
    const section = sections.get(key) ?? { key, data: [] };
    section.data.push(item);
    sections.set(key, section);
  }
  return [...sections.values()];
}
