import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { iteratePages } from './paginate';

/** Iterates over four pages, each of which holds its own index. */
function createPageIterator({ failingIndex = -1 } = {}) {
  const requestedIndexes = [];
  const pages = iteratePages(async ({ cursor = '0' }) => {
    const index = Number(cursor);
    requestedIndexes.push(index);
    if (index === failingIndex) throw new Error(`Page ${index} failed`);
    return { items: [index], nextCursor: index < 3 ? String(index + 1) : null };
  });
  return { pages, requestedIndexes };
}

test('yields the pages in order, and loads only one ahead of a slow consumer', async () => {
  const { pages, requestedIndexes } = createPageIterator();
  const steps = [];
  for await (const [index] of pages) {
    await setImmediate();
    steps.push([index, requestedIndexes.at(-1)]);
  }
  expect(steps).toEqual([
    [0, 1],
    [1, 2],
    [2, 3],
    [3, 3],
  ]);
});

// Vitest fails the run on an unhandled rejection.
test('holds the failure of the next page until the consumer requests that page', async () => {
  const { pages } = createPageIterator({ failingIndex: 1 });
  expect(await pages.next()).toEqual({ value: [0], done: false });
  await setImmediate();
  await expect(pages.next()).rejects.toThrow('Page 1 failed');
});
