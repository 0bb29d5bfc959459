import { createBrowserDeviceServices } from '@device/browser/createBrowserDeviceServices';
import { mountApp } from '../../app/web/mountApp';
import '../../app/web/page.css';
import { DeviceSimulator } from '../simulator/DeviceSimulator';

const STORAGE_KEY = 'simulator';

const deviceSimulator = new DeviceSimulator(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
deviceSimulator.subscribe(() =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(deviceSimulator.state)),
);
// Browser tests drive the simulator through this global.
Object.assign(globalThis, { deviceSimulator });

mountApp(deviceSimulator.wrapDeviceServices(createBrowserDeviceServices()));

if (import.meta.env.DEV) {
  const { mountSimulatorPanel } = await import('./SimulatorPanel');
  mountSimulatorPanel(deviceSimulator);
}
