import { createBrowserDeviceServices } from '@device/browser/createBrowserDeviceServices';
import { mountApp } from '../../app/web/mountApp';
import '../../app/web/page.css';
import { deviceSimulator } from './deviceSimulator';

// Browser tests drive the simulator through this global.
Object.assign(globalThis, { deviceSimulator });

mountApp(deviceSimulator.wrapDeviceServices(createBrowserDeviceServices()));

if (import.meta.env.DEV) {
  const { mountSimulatorPanel } = await import('./SimulatorPanel');
  mountSimulatorPanel(deviceSimulator);
}
