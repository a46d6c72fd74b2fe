/**
 * Returns up to `count` keys with the highest values, highest first; ties keep insertion order.
 * For a small `count` this is much faster than sorting every entry.
 */
export function selectTopKeys<Key>(valueByKey: ReadonlyMap<Key, number>, count: number): Key[] {
  const topEntries: { key: Key; value: number }[] = [];
  valueByKey.forEach((value, key) => {
    let index = topEntries.length;
    while (index > 0 && (topEntries[index - 1]?.value ?? value) < value) index -= 1;
    if (index === count) return;
    topEntries.splice(index, 0, { key, value });
    if (topEntries.length > count) topEntries.pop();
  });
  return topEntries.map((entry) => entry.key);
}
