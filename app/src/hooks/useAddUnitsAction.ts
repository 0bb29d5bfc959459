import { useAppNavigation } from './useAppNavigation';
import { useLocalization } from './useLocalization';
import { usePermission } from './useMembership';

/** The action of a list that is empty for lack of units. Undefined if the role cannot add any. */
export function useAddUnitsAction(): { label: string; onPress(): void } | undefined {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  if (!usePermission('organization:write')) return undefined;
  return { label: t('organization.setup.units'), onPress: () => navigate('Units') };
}
