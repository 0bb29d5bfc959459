import DataLoader from 'dataloader';

/**
 * Runs one `processBatch` at a time. The items that arrive meanwhile form the next batch, so a lone
 * item waits for nothing. Each call settles with the result of its batch.
 */
export function batchSequentialCalls<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  const waitingItems: Item[] = [];
  let lastBatch: Promise<Result>;
  const startBatch = (): Promise<Result> => processBatch(waitingItems.splice(0));

  return item => {
    waitingItems.push(item);
    if (waitingItems.length === 1)
      lastBatch = Promise.resolve(lastBatch).then(startBatch, startBatch);
    return lastBatch;
  };
}

/**
 * The calls until `scheduleBatch` calls back form batches of at most `sizeLimit` items, which run
 * side by side. `processBatch` resolves to a result for each item.
 */
export function batchConcurrentCalls<Item, Result>(
  processBatch: (items: readonly Item[]) => Promise<Result[]>,
  sizeLimit: number,
  scheduleBatch: (startBatch: () => void) => void = setImmediate,
): (item: Item) => Promise<Result> {
  const loader = new DataLoader(processBatch, {
    cache: false,
    maxBatchSize: sizeLimit,
    batchScheduleFn: scheduleBatch,
  });
  return item => loader.load(item);
}
