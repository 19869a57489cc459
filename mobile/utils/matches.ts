/** Whether a record has every value that a filter gives. */
export const matches = <Item extends object>(item: Item, filter: Partial<Item>) =>
  (Object.keys(filter) as (keyof Item)[]).every(
    (key) => filter[key] === undefined || filter[key] === item[key],
  );
