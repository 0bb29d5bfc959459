import { hash, randomBytes, randomUUID } from 'node:crypto';
import { DeviceSimulator } from '../../dev/simulator/DeviceSimulator';

/** Runs callbacks only when a test advances it. */
class FakeScheduler {
  private elapsedMs = 0;
  private readonly tasks = new Set<{ dueMs: number; callback: () => void }>();

  scheduleCallback = (delayMs, callback) => {
    const task = { dueMs: this.elapsedMs + delayMs, callback };
    this.tasks.add(task);
    return () => this.tasks.delete(task);
  };

  advanceTime(durationMs) {
    this.elapsedMs += durationMs;
    const dueTasks = [...this.tasks]
      .filter(task => task.dueMs <= this.elapsedMs)
      .sort((first, second) => first.dueMs - second.dueMs);
    for (const task of dueTasks) if (this.tasks.delete(task)) task.callback();
  }
}

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

/** A phone for the app's runtime in Node. Its storage outlives a runtime, as it outlives a process. */
export class TestDevice {
  readonly scheduler = new FakeScheduler();
  readonly simulator;
  readonly services;

  constructor(serverUrl, simulatorState = {}) {
    const reportedErrors = [];
    const backgroundConnection = {
      isSupported: true,
      isEnabled: false,
      setEnabled: async isEnabled => void (backgroundConnection.isEnabled = isEnabled),
    };
    const feedback = {
      vibrationCount: 0,
      activeAlarmCount: 0,
      vibrate: () => void feedback.vibrationCount++,
      startAlarm() {
        feedback.activeAlarmCount++;
        return () => void feedback.activeAlarmCount--;
      },
    };

    this.simulator = new DeviceSimulator(simulatorState);
    this.services = this.simulator.wrapDeviceServices({
      environment: {
        platform: 'android',
        deviceName: 'Test phone',
        appVersion: '1.0.0',
        defaultServerUrl: serverUrl,
        isServerUrlEditable: true,
        allowsCleartextServer: true,
      },
      secureStorage: createMemoryStorage(),
      keyValueStorage: createMemoryStorage(),
      networkMonitor: {
        subscribe(listener) {
          listener(true);
          return () => undefined;
        },
      },
      backgroundConnection,
      feedback,
      scheduler: this.scheduler,
      randomSource: { getRandomBytes: randomBytes, createId: () => randomUUID() },
      hashText: async text => hash('sha256', text),
      crashReporter: {
        reportedErrors,
        reportError: error => reportedErrors.push(error),
        leaveBreadcrumb: () => undefined,
      },
      sharing: {},
      photoLibrary: { loadImageSource: async ({ url, headers }) => ({ uri: url, headers }) },
    });
  }
}
