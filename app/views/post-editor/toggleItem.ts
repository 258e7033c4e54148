/** Removes item if it is listed, and otherwise appends it. */
export const toggleItem = <Item>(items: Item[], item: Item): Item[] =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
