import { createRoot } from 'react-dom/client';
import type { DeviceServices } from '@device/types';
import { createAppRuntime, type AppRuntime } from '@services/createAppRuntime';
import { App } from '../App';

export function mountApp(device: DeviceServices): AppRuntime {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');

  const runtime = createAppRuntime(device);
  const setPageLanguage = (language: string): void =>
    document.documentElement.setAttribute('lang', language);
  setPageLanguage(runtime.i18n.language);
  runtime.i18n.on('languageChanged', setPageLanguage);

  createRoot(container).render(<App runtime={runtime} />);
  return runtime;
}
