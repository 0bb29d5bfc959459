import { NetworkError, RequestError, ServerError } from '@services/api.errors';
import { useRuntime } from '@services/RuntimeContext';

/** Returns a function that words a caught error for the user, and reports one that is a defect. */
export function useErrorDescription(): (error: unknown) => string {
  const { device, getLocalization } = useRuntime();
  return error => {
    const isExpected =
      error instanceof NetworkError ||
      error instanceof RequestError ||
      error instanceof ServerError;
    if (!isExpected) device.crashReporter.reportError(error);
    return getLocalization().describeError(error);
  };
}
