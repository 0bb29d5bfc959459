import type { RouteInput, SosAlert } from '@gatefold/contract';
import { watchState } from '@store/createStore';
import { selectOrganizationId } from '@store/session.slice';
import { selectButtonMembership, selectSosPhase, type SosPhase } from '@store/sos.selectors';
import { receiveMonitoredAlert, receiveOwnAlert } from '@store/sos.slice';
import { invalidateTopics } from '../queryCache';
import type { RuntimeCore } from '../runtime.types';
import { createAlarmMonitor } from './createAlarmMonitor';
import { createPositionReporter } from './createPositionReporter';
import { createSosSender, type SosSender } from './createSosSender';
import { createTriggerBridge, type TriggerBridge } from './createTriggerBridge';

export type SosController = TriggerBridge &
  Pick<SosSender, 'cancelAlert' | 'clearFinishedAlert'> & {
    /** `repeat` and `test` send without a countdown. */
    raiseFromScreen(mode: 'countdown' | 'repeat' | 'test'): Promise<void>;
    /** Changes the status of an alert of any organization. The alarm follows also without a socket. */
    updateAlertStatus(alert: SosAlert, body: RouteInput<'updateSosAlert'>['body']): Promise<void>;
  };

export function createSosController(core: RuntimeCore): SosController {
  const { device, store, api, queryClient, getLocalization, addCleanup } = core;
  const positionReporter = createPositionReporter(core);
  const sender = createSosSender(core, positionReporter);
  const triggerBridge = createTriggerBridge(core, sender);
  const alarmMonitor = createAlarmMonitor(core);

  /** The sender may be hiding, so progress is a vibration. Only a refusal makes a sound. */
  function signalPhase(phase: SosPhase | undefined, previousPhase: SosPhase | undefined): void {
    if (phase && previousPhase) device.feedback.vibrate();
    if (phase !== 'rejected' || !previousPhase) return;
    const { t } = getLocalization();
    device.notificationPresenter
      .displayNotification({
        id: 'sos-rejected',
        title: t('sos.phases.rejected.title'),
        body: t('sos.phases.rejected.message'),
        channel: { id: 'general', name: t('notifications.channels.general') },
        data: {},
      })
      .catch(device.crashReporter.reportError);
  }

  return {
    ...triggerBridge,
    cancelAlert: sender.cancelAlert,
    clearFinishedAlert: sender.clearFinishedAlert,

    async start() {
      addCleanup(watchState(store, selectSosPhase, signalPhase));
      // The reporter subscribes before the sender restores an alert, and triggers come in after that.
      for (const controller of [alarmMonitor, positionReporter, sender, triggerBridge])
        await controller.start();
    },

    async raiseFromScreen(mode) {
      const state = store.getState();
      const isTest = mode === 'test';
      const organizationId = isTest
        ? selectButtonMembership(state)?.organizationId
        : selectOrganizationId(state);
      if (!organizationId) return;
      await sender.raiseAlert({
        triggerId: device.randomSource.createId(),
        organizationId,
        trigger: 'screen',
        isTest,
        isCountingDown: mode === 'countdown',
        triggeredAt: new Date().toISOString(),
      });
    },

    async updateAlertStatus({ id, organizationId }, body) {
      const alert = await api
        .call('updateSosAlert', { params: { id }, body }, { organizationId })
        .finally(() => void invalidateTopics(queryClient, ['sos']));
      store.dispatch(receiveMonitoredAlert(alert));
      store.dispatch(receiveOwnAlert({ alert }));
    },
  };
}
