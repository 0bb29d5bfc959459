import { DeviceSimulator } from '../simulator/DeviceSimulator';

const STORAGE_KEY = 'simulator';

/** The simulator of this page. Its state outlives a reload. */
export const deviceSimulator = new DeviceSimulator(
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
);
deviceSimulator.subscribe(() =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(deviceSimulator.state)),
);
