import { useQuery } from '@tanstack/react-query';
import type { SosTrigger } from '@device/types';
import { useRuntime } from '@services/RuntimeContext';
import { selectSosSettings } from '@store/sos.selectors';
import { useAppSelector } from '@store/useAppSelector';

const SERVICE_CHECK_INTERVAL_MS = 3000;

type TriggerState = {
  kind: SosTrigger['kind'];
  isServiceConnected: boolean;
  /** Whether a press would really raise an alert. */
  isOn: boolean;
  openSystemSettings(): Promise<void>;
};

export function useTriggerState(): TriggerState {
  const { sosTrigger } = useRuntime().device;
  const { kind } = sosTrigger;
  const { isEnabled } = useAppSelector(selectSosSettings);
  // The system starts and stops the service without telling the app.
  const { data: isServiceConnected = false, refetch } = useQuery({
    queryKey: ['accessibilityService'],
    queryFn: () => sosTrigger.isServiceConnected(),
    // A first result of false then causes no render.
    placeholderData: false,
    refetchInterval: isEnabled && SERVICE_CHECK_INTERVAL_MS,
  });

  return {
    kind,
    isServiceConnected,
    isOn: isEnabled && (kind === 'appIntent' || isServiceConnected),
    async openSystemSettings() {
      await sosTrigger.openSystemSettings();
      await refetch();
    },
  };
}
