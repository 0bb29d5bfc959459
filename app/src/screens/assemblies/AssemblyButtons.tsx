import type { Assembly } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import {
  useCancelAssembly,
  useLoadAssemblyUnits,
  useUpdateAssembly,
} from '@services/assemblies.service';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';
import { buildMinutesText } from './buildMinutesText';

/** Opens a scheduled assembly, or closes an open one. */
export function ChairButton({ assembly }: { assembly: Assembly }): ReactElement {
  const { t } = useLocalization();
  const updateAssembly = useUpdateAssembly();
  const status = assembly.status === 'scheduled' ? 'open' : 'closed';
  // The key dismisses a pending confirmation when another chair changes the status.
  return (
    <ActionButton
      key={status}
      variant={status === 'open' ? 'gold' : 'outline'}
      icon="gavel"
      label={t(`assemblies.transitions.${status}.action`)}
      confirmation={{
        title: t(`assemblies.transitions.${status}.title`),
        message: t(`assemblies.transitions.${status}.message`),
      }}
      onPress={() => updateAssembly({ params: { id: assembly.id }, body: { status } })}
    />
  );
}

export function CancelAssemblyButton({ assembly }: { assembly: Assembly }): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const cancelAssembly = useCancelAssembly();
  return (
    <ActionButton
      variant="redText"
      label={t('assemblies.cancellation.action')}
      confirmation={{
        title: t('assemblies.cancellation.title'),
        message: t('assemblies.cancellation.message'),
      }}
      successMessage={t('assemblies.notifications.cancelled.title')}
      onPress={() => cancelAssembly({ params: { id: assembly.id } }).then(goBack)}
    />
  );
}

export function ShareMinutesButton({ assembly }: { assembly: Assembly }): ReactElement {
  const localization = useLocalization();
  const { sharing } = useRuntime().device;
  const { name } = useMembership().organization;
  const loadUnits = useLoadAssemblyUnits();

  async function shareMinutes(): Promise<void> {
    const message = buildMinutesText(name, assembly, await loadUnits(assembly.id), localization);
    if ((await sharing.shareText({ title: assembly.title, message })) === 'copied')
      showToast(localization.t('common.copied'));
  }

  return (
    <ActionButton
      icon="share-variant"
      label={localization.t('assemblies.minutes.share')}
      onPress={shareMinutes}
    />
  );
}
