import type { RouteInput } from '@gatefold/contract';
import { useLocalization } from '@hooks/useLocalization';
import { useUpdateOrganization } from '@services/organization.service';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';

/** The returned function resolves once the profile, which screens read, holds the new settings. */
export function useSaveSettings(
  onSaved?: () => void,
): (changes: RouteInput<'updateOrganization'>['body']) => Promise<void> {
  const { t } = useLocalization();
  const { session } = useRuntime();
  const updateOrganization = useUpdateOrganization();
  return async changes => {
    await updateOrganization({ body: changes });
    await session.refreshProfile();
    showToast(t('common.saved'));
    onSaved?.();
  };
}
