/** Of the items that share a key, only the last. One statement may not write a row twice. */
export const lastOfEach = (items, keyOf) => [...new Map(items.map((item) => [keyOf(item), item])).values()];
