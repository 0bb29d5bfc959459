import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { createQueryClient, invalidateTopics } from './queryCache';

test('a change during the first request of a query loads it again', async () => {
  const queryClient = createQueryClient();
  let storedStatus = 'active';
  const observer = new QueryObserver(queryClient, {
    queryKey: ['visitors', 'organization'],
    queryFn: () => new Promise(resolve => setTimeout(resolve, 0, storedStatus)),
  });
  onTestFinished(observer.subscribe(() => undefined));

  storedStatus = 'revoked';
  await invalidateTopics(queryClient, ['visitors']);

  expect(observer.getCurrentResult().data).toBe('revoked');
});
