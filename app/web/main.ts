import { createBrowserDeviceServices } from '@device/browser/createBrowserDeviceServices';
import { mountApp } from './mountApp';

const device = createBrowserDeviceServices();
mountApp(device);

// Some private windows and embedded browsers have no `serviceWorker`.
navigator.serviceWorker?.register('/service-worker.js').catch(device.crashReporter.reportError);
