import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { selectActiveSos, selectIsSosInProgress, selectSosPhase } from '@store/sos.selectors';
import { useAppSelector } from '@store/useAppSelector';

type SosButton = {
  /** The state of the member's real alert, while one is in progress. */
  progressTitle: string | undefined;
  /** Starts the countdown, or returns to the alert in progress. */
  onPress(): void;
};

export function useSosButton(): SosButton {
  const { t } = useLocalization();
  const { sos } = useRuntime();
  const { navigate } = useAppNavigation();
  const phase = useAppSelector(state =>
    selectIsSosInProgress(state) && !selectActiveSos(state)?.isTest
      ? selectSosPhase(state)
      : undefined,
  );

  return {
    progressTitle: phase && t(`sos.phases.${phase}.title`),
    onPress() {
      void sos.raiseFromScreen('countdown');
      navigate('SosActive');
    },
  };
}
