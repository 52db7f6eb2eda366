import pLimit from 'p-limit';

/**
 * Runs one batch at a time, of all the items that came while the last one ran. `run` gives a
 * result for each item, in order.
 */
export function inBatches<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result | undefined> {
  const inTurn = pLimit(1);
  const waiting: Item[] = [];
  let results: Promise<Result[]>;
  return async (item) => {
    const index = waiting.push(item) - 1;
    if (index === 0) results = inTurn(() => run(waiting.splice(0)));
    return (await results)[index];
  };
}
