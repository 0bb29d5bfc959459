import type {
  DevicePermission,
  DeviceServices,
  LocationProvider,
  NetworkMonitor,
  PendingSosTrigger,
  PermissionManager,
  PermissionStatus,
  Position,
  SosTrigger,
  SosTriggerSettings,
  SystemNotification,
  Unsubscribe,
} from '@device/types';

export type SimulatorState = {
  isAirplaneModeOn: boolean;
  /** A multiple of the default text size, which the app reads at start-up. Null keeps the device's. */
  fontScale: number | null;
  /** Null simulates a receiver that never gets a fix. */
  position: Omit<Position, 'timestampMs'> | null;
  permissions: Record<DevicePermission, PermissionStatus>;
  isAccessibilityServiceOn: boolean;
  triggerSettings: SosTriggerSettings | null;
  pendingTriggers: PendingSosTrigger[];
  alertState: Parameters<SosTrigger['setAlertState']>[0];
  /** The phone's notification shade. */
  notifications: SystemNotification[];
};

const DEFAULT_STATE: SimulatorState = {
  isAirplaneModeOn: false,
  fontScale: null,
  position: { lat: 19.432608, lng: -99.133209, accuracyM: 8, isMocked: false },
  permissions: {
    notifications: 'granted',
    location: 'granted',
    backgroundLocation: 'granted',
    batteryExemption: 'granted',
    camera: 'granted',
  },
  isAccessibilityServiceOn: false,
  triggerSettings: null,
  pendingTriggers: [],
  alertState: 'inactive',
  notifications: [],
};

/** The parts of an Android phone that a computer lacks: GPS, permissions, airplane mode and Volume Down. */
export class DeviceSimulator {
  state: SimulatorState;
  private readonly listeners = new Set<(changes: Partial<SimulatorState>) => void>();
  private readonly pressListeners = new Set<(data: Record<string, string>) => void>();

  constructor(initialState: Partial<SimulatorState> = {}) {
    this.state = {
      ...DEFAULT_STATE,
      ...initialState,
      permissions: { ...DEFAULT_STATE.permissions, ...initialState.permissions },
    };
  }

  subscribe = (listener: (changes: Partial<SimulatorState>) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updateState(changes: Partial<SimulatorState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of [...this.listeners]) listener(changes);
  }

  setPermission(permission: DevicePermission, status: PermissionStatus): void {
    this.updateState({ permissions: { ...this.state.permissions, [permission]: status } });
  }

  setPosition(position: Pick<Position, 'lat' | 'lng'> & Partial<Position>): void {
    this.updateState({ position: { accuracyM: 8, isMocked: false, ...position } });
  }

  /** Emits a completed press pattern. As on a phone, it counts only while the feature is on. */
  pressVolumeDown(): void {
    if (!this.state.isAccessibilityServiceOn || !this.state.triggerSettings?.isEnabled) return;
    this.updateState({
      pendingTriggers: [
        ...this.state.pendingTriggers,
        { id: crypto.randomUUID(), triggeredAtMs: Date.now() },
      ],
    });
  }

  pressNotification(id: string): void {
    const notification = this.state.notifications.find(candidate => candidate.id === id);
    if (!notification) return;
    this.removeNotification(id);
    for (const listener of this.pressListeners) listener(notification.data);
  }

  wrapDeviceServices(device: DeviceServices): DeviceServices {
    return {
      ...device,
      environment: {
        ...device.environment,
        manualFontScale: this.state.fontScale ?? device.environment.manualFontScale,
      },
      networkMonitor: this.createNetworkMonitor(device.networkMonitor),
      locationProvider: this.createLocationProvider(device),
      permissionManager: this.createPermissionManager(),
      sosTrigger: this.createSosTrigger(),
      notificationPresenter: {
        displayNotification: async notification =>
          this.updateState({
            notifications: [
              notification,
              ...this.state.notifications.filter(({ id }) => id !== notification.id),
            ].slice(0, 20),
          }),
        cancelNotification: async id => this.removeNotification(id),
        subscribeToPresses: listener => {
          this.pressListeners.add(listener);
          return () => this.pressListeners.delete(listener);
        },
      },
    };
  }

  private removeNotification(id: string): void {
    this.updateState({
      notifications: this.state.notifications.filter(notification => notification.id !== id),
    });
  }

  private createNetworkMonitor(realMonitor: NetworkMonitor): NetworkMonitor {
    return {
      subscribe: listener => {
        let hasRealConnection = true;
        const reportState = (): void => listener(hasRealConnection && !this.state.isAirplaneModeOn);
        const subscriptions = [
          this.subscribe(changes => 'isAirplaneModeOn' in changes && reportState()),
          realMonitor.subscribe(isOnline => {
            hasRealConnection = isOnline;
            reportState();
          }),
        ];
        return () => subscriptions.forEach(unsubscribe => unsubscribe());
      },
    };
  }

  private createLocationProvider({ scheduler }: DeviceServices): LocationProvider {
    const isPermitted = (): boolean =>
      ['granted', 'limited'].includes(this.state.permissions.location);
    const readPosition = (): Position | null =>
      isPermitted() && this.state.position
        ? { ...this.state.position, timestampMs: Date.now() }
        : null;

    return {
      getCurrentPosition: async ({ timeoutMs }) => {
        if (isPermitted() && !this.state.position)
          await new Promise<void>(resolve => scheduler.scheduleCallback(timeoutMs, resolve));
        return readPosition();
      },
      watchPosition: listener => {
        const reportPosition = (): void => {
          const position = readPosition();
          if (position) listener(position);
        };
        const timer = setTimeout(reportPosition);
        const unsubscribe = this.subscribe(
          changes => (changes.position ?? changes.permissions) && reportPosition(),
        );
        return () => {
          clearTimeout(timer);
          unsubscribe();
        };
      },
    };
  }

  private createPermissionManager(): PermissionManager {
    const getStatus = async (permission: DevicePermission): Promise<PermissionStatus> =>
      this.state.permissions[permission];
    return {
      getStatus,
      // The simulated user keeps their answer at a prompt, and grants the permission in the settings.
      requestPermission: getStatus,
      openSettings: async permission => {
        this.setPermission(permission, 'granted');
        return true;
      },
    };
  }

  private createSosTrigger(): SosTrigger {
    return {
      kind: 'volumeButton',
      isServiceConnected: async () => this.state.isAccessibilityServiceOn,
      applySettings: async triggerSettings => this.updateState({ triggerSettings }),
      openSystemSettings: async () => this.updateState({ isAccessibilityServiceOn: true }),
      getPendingTriggers: async () => this.state.pendingTriggers,
      acknowledgeTrigger: async id =>
        this.updateState({
          pendingTriggers: this.state.pendingTriggers.filter(trigger => trigger.id !== id),
        }),
      subscribeToTriggers: listener =>
        this.subscribe(changes => changes.pendingTriggers?.length && listener()),
      setAlertState: async alertState => this.updateState({ alertState }),
    };
  }
}
