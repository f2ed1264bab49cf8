// A meal's items form a tree: a split or combined item is a parent, and only leaves hold nutrients.

export const isParent = (item) => item.children.length > 0;

export const allItems = (items) => items.flatMap((item) => [item, ...allItems(item.children)]);

export const leavesOf = (items) => allItems(items).filter((item) => !isParent(item));

export const findItem = (items, id) => allItems(items).find((item) => item.id === id) ?? null;

/** The list that holds the item: its parent's parts, or the meal's own items. */
export const siblingsOf = (items, id) =>
  allItems(items).find((item) => item.children.some((child) => child.id === id))?.children ?? items;

/**
 * Puts `replace(item)`, a list, in the place of each item that `matches`. A parent goes with its last part.
 * Untouched items stay the same objects, so that their rows are not redrawn.
 */
export const replaceItems = (items, matches, replace) =>
  items.flatMap((item) => {
    if (matches(item)) return replace(item);
    if (!isParent(item)) return [item];
    const children = replaceItems(item.children, matches, replace);
    if (children.length === 0) return [];
    const same = children.length === item.children.length && children.every((child, at) => child === item.children[at]);
    return [same ? item : { ...item, children, touched: true }];
  });

/** Applies `change` to every item, parents and parts alike. */
export const mapItems = (items, change) =>
  items.map((item) => ({ ...item, ...change(item), children: mapItems(item.children, change) }));

/** The same items under new ids, for another meal or a recipe. */
export const copyItems = (items, newId) => mapItems(items, () => ({ id: newId() }));
