import { useEffect } from 'react';
import { useAppModules } from '@hooks/useAppModules';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCurrentRoute } from '@hooks/useCurrentRoute';
import { useAccount } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { setPendingNotification } from '@store/notifications.slice';
import { switchOrganization } from '@store/session.slice';
import { useAppSelector } from '@store/useAppSelector';

/** Opens the record of a pressed notification, after switching to its organization. */
export function useNotificationNavigation(): void {
  const { store } = useRuntime();
  const { modules } = useAppModules();
  const { navigate } = useAppNavigation();
  const { memberships, activeMembership } = useAccount();
  const link = useAppSelector(state => state.notifications.pendingLink);
  const isNavigationReady = useCurrentRoute() !== undefined;

  useEffect(() => {
    if (!link || !isNavigationReady) return;
    const isMember = memberships.some(
      ({ organizationId, status }) => organizationId === link.organizationId && status === 'active',
    );
    // The switch closes every screen, and this effect then runs again.
    if (isMember && link.organizationId !== activeMembership?.organizationId)
      return void store.dispatch(switchOrganization(link.organizationId));

    store.dispatch(setPendingNotification(null));
    const module = modules.find(({ key }) => isMember && link.type.startsWith(`${key}.`));
    const target = module?.resolveNotificationTarget?.(link);
    if (target) navigate(...target);
    else navigate(module?.mainScreen ?? 'Notifications');
  }, [link, isNavigationReady, memberships, activeMembership, modules, navigate, store]);
}
