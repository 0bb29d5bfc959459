import { createRoot } from 'react-dom/client';
import { loadQrDecoder } from '@device/browser/BrowserCamera';
import type { DeviceServices } from '@device/types';
import { createAppRuntime, type AppRuntime } from '@services/createAppRuntime';
import { watchState } from '@store/createStore';
import { App } from '../App';

export function mountApp(device: DeviceServices): AppRuntime {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');

  const runtime = createAppRuntime(device);
  const setPageLanguage = (language: string): void =>
    document.documentElement.setAttribute('lang', language);
  setPageLanguage(runtime.i18n.language);
  runtime.i18n.on('languageChanged', setPageLanguage);

  // Loaded at sign-in, so that a gate which goes offline later can still scan.
  watchState(
    runtime.store,
    state => state.session.token,
    () => void loadQrDecoder(),
  );

  createRoot(container).render(<App runtime={runtime} />);
  return runtime;
}
