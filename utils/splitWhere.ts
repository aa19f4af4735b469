/** Splits `items` between each two neighbours for which `isBoundary` is true. No group is empty. */
export function splitWhere<T>(
  items: readonly T[],
  isBoundary: (item: T, nextItem: T) => boolean,
): T[][] {
  const groups: T[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= items.length; index++) {
    if (index < items.length && !isBoundary(items[index - 1], items[index]))
      continue;
    groups.push(items.slice(startIndex, index));
    startIndex = index;
  }
  return groups;
}
