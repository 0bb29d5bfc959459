/**
 * Runs one `processBatch` at a time. The items that arrive meanwhile form the next batch, so a lone
 * item waits for nothing. Each call settles with the result of its batch.
 */
export function batchCalls<Item, Result>(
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
