import { useRef, useState } from 'react';
import { showToast } from '@utils/showToast';
import { useErrorDescription } from './useErrorDescription';

type Action<Arguments extends unknown[]> = {
  run(...args: Arguments): Promise<void>;
  isPending: boolean;
};

/** Runs `action` once at a time. A failure, or `successMessage`, appears as a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
  successMessage?: string,
): Action<Arguments> {
  const describeError = useErrorDescription();
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...args);
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showToast(describeError(error), 'error');
    }
    isRunning.current = false;
    setIsPending(false);
  }

  return { run, isPending };
}
