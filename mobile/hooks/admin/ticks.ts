import { useState } from 'react';

export interface Ticks<Item> {
  isTicked: (item: Item) => boolean;
  toggle: (item: Item) => void;
  set: (items: Item[], isTicked: (item: Item) => boolean) => void;
}

/** Holds only the ticks that were touched. The rest follow `usually`, as the data changes. */
export function useTicks<Item>(
  keyOf: (item: Item) => string,
  usually: (item: Item) => boolean,
): Ticks<Item> {
  const [touched, setTouched] = useState<ReadonlyMap<string, boolean>>(new Map());
  const isTicked = (item: Item): boolean => touched.get(keyOf(item)) ?? usually(item);
  const set: Ticks<Item>['set'] = (items, wanted) =>
    setTouched(new Map([...touched, ...items.map((item) => [keyOf(item), wanted(item)] as const)]));
  return { isTicked, set, toggle: (item) => set([item], () => !isTicked(item)) };
}
