import type { RoundRoute } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useLocalization } from '@hooks/useLocalization';
import { useRoundPlan } from '@services/rounds.service';
import { selectActiveRun } from '@services/rounds/localRun';
import { useRuntime } from '@services/RuntimeContext';
import { useAppSelector } from '@store/useAppSelector';

/** A device walks one round at a time, so with a run in progress the button returns to it. */
export function StartRunButton({
  route,
  onStarted,
}: {
  route: RoundRoute;
  onStarted?(): void;
}): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { rounds } = useRuntime();
  const { requestPermission } = useDevicePermission('location');
  const plan = useRoundPlan();
  const activeRun = useAppSelector(selectActiveRun);

  async function openRun(): Promise<void> {
    if (!activeRun) {
      await requestPermission();
      await rounds.startRun(route, plan.data?.scheduledRounds ?? []);
    }
    onStarted?.();
    navigate('RoundWalk');
  }

  return (
    <ActionButton
      icon="walk"
      label={t(activeRun ? 'rounds.walk.resume' : 'rounds.plan.start')}
      onPress={openRun}
    />
  );
}
