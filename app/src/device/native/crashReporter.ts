import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReporter } from '../types';
import { redactPersonalData } from './redactPersonalData';

function sanitizeEvent(event: Event): void {
  for (const error of event.errors) error.errorMessage = redactPersonalData(error.errorMessage);
  // Bugsnag copies a thrown value that is not an Error into these metadata sections.
  for (const section of ['error cause', 'promise rejection tracking', 'ErrorUtils globalHandler']) {
    event.clearMetadata(section);
  }
}

export function createCrashReporter(hasApiKey: boolean): CrashReporter {
  // Without a key the native client is not started, and Bugsnag.start would throw.
  if (!hasApiKey) return { reportError: () => undefined, leaveBreadcrumb: () => undefined };

  Bugsnag.start({ onError: sanitizeEvent, logger: null });
  return {
    reportError: error =>
      Bugsnag.notify(
        error instanceof Error ? error : new Error(`Thrown value of type ${typeof error}`),
      ),
    leaveBreadcrumb: message => Bugsnag.leaveBreadcrumb(message),
  };
}
