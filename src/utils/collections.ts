/** Matching this many rugs takes about one frame without a JIT. */
const BATCH_SIZE = 200;

/** Returns the first item with the lowest value. `items` must not be empty. */
export function findMinimum<Item>(items: Item[], getValue: (item: Item) => number): Item {
  const values = items.map(getValue);
  return items[values.indexOf(values.reduce((lowest, value) => Math.min(lowest, value)))];
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Lets the event loop handle touches between batches. Stops early once `signal` is aborted. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => void,
  signal?: AbortSignal,
): Promise<void> {
  for (const [index, batch] of splitIntoBatches(items, BATCH_SIZE).entries()) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) return;
    processBatch(batch);
  }
}

/** Inserts `item` after its equals in the sorted `items`, then truncates them to `maxLength`. */
export function insertSorted<Item>(
  items: Item[],
  item: Item,
  compareItems: (first: Item, second: Item) => number,
  maxLength: number,
): void {
  let index = items.length;
  while (index > 0 && compareItems(item, items[index - 1]) < 0) index -= 1;
  items.splice(index, 0, item);
  if (items.length > maxLength) items.pop();
}
