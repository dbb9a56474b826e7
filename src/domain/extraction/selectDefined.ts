/** Returns the first defined result of `select`, and calls it no further. */
export function selectFirst<Item, Result>(
  items: readonly Item[],
  select: (item: Item) => Result | undefined,
): Result | undefined {
  for (const item of items) {
    const result = select(item);
    if (result !== undefined) {
      return result;
    }
  }
  return undefined;
}

/** Returns the defined results of `select`. */
export function selectAll<Item, Result>(
  items: readonly Item[],
  select: (item: Item) => Result | undefined,
): Result[] {
  return items.map(select).filter(result => result !== undefined);
}
