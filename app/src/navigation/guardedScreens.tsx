import type { ComponentType, ReactElement } from 'react';
import type { ScreenDefinition } from '@apptypes/appModule';
import type { ScreenName, ScreenProps } from '@apptypes/navigation';
import { EmptyState, ErrorBoundary } from '@components/common';
import { ScreenLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { getMemberAccess, useAccount } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { appModules } from './moduleRegistry';
import { canOpenScreen } from './selectEntries';

export type GuardedScreen = Omit<ScreenDefinition, 'component'> & {
  name: string;
  component: ComponentType<object>;
};

/** The check runs on each render, so a screen closes its content as soon as its grant or module goes. */
function guardScreen({ component: Screen, access }: ScreenDefinition): GuardedScreen['component'] {
  return function ScreenGuard(props): ReactElement {
    const { t } = useLocalization();
    const { crashReporter } = useRuntime().device;
    const { activeMembership } = useAccount();

    if (!canOpenScreen({ access }, activeMembership && getMemberAccess(activeMembership))) {
      return (
        <ScreenLayout title={t('common.unavailableTitle')}>
          <EmptyState icon="lock-outline" message={t('common.unavailableMessage')} />
        </ScreenLayout>
      );
    }
    const { route } = props as ScreenProps<ScreenName>;
    // The key resets the screen's state when a link opens it with another record.
    return (
      <ErrorBoundary key={JSON.stringify(route.params)} onError={crashReporter.reportError}>
        <Screen route={route} />
      </ErrorBoundary>
    );
  };
}

export const guardedScreens: GuardedScreen[] = appModules.flatMap(module =>
  Object.entries<ScreenDefinition>(module.screens).map(([name, screen]) => ({
    ...screen,
    name,
    component: guardScreen(screen),
  })),
);
