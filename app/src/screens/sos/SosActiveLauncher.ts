import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCurrentRoute } from '@hooks/useCurrentRoute';
import { selectActiveSos, selectIsSosInProgress, selectSosPhase } from '@store/sos.selectors';
import { useAppSelector } from '@store/useAppSelector';

/** Opens SOS active after a restart and after each button trigger. */
export function SosActiveLauncher(): null {
  const { navigate } = useAppNavigation();
  const isNavigationReady = useCurrentRoute() !== undefined;
  const triggerId = useAppSelector(
    state =>
      (selectIsSosInProgress(state) || selectSosPhase(state) === 'rejected') &&
      selectActiveSos(state)?.triggerId,
  );
  const openScreen = useEffectEvent(() => navigate('SosActive'));

  useEffect(() => {
    if (triggerId && isNavigationReady) openScreen();
  }, [triggerId, isNavigationReady]);
  return null;
}
