import isEqual from 'fast-deep-equal';

// The store tells what changed by identity, so these hand back the old value when nothing did.

export const unlessSame = <T>(old: T, next: T): T => (isEqual(old, next) ? old : next);

export const keepList = <T>(old: T[], next: T[]): T[] =>
  old.length === next.length && old.every((item, index) => item === next[index]) ? old : next;

export const mapKeeping = <T>(items: T[], change: (item: T) => T): T[] => keepList(items, items.map(change));

export const filterKeeping = <T>(items: T[], test: (item: T) => boolean): T[] => keepList(items, items.filter(test));

/** Replaces the item with the same id, or adds it. */
export const upsert = <T extends { id: string }>(items: T[], item: T): T[] =>
  items.some(({ id }) => id === item.id) ? items.map((old) => (old.id === item.id ? item : old)) : [...items, item];

export const groupBy = <T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> => {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};
