import type { RouteInput } from '@gatefold/contract';
import type { IconButtonProps } from '@components/buttons';
import { useAction } from '@hooks/useAction';
import { useLocalization } from '@hooks/useLocalization';
import { useExportTimesheet } from '@services/attendance.service';

/** The header button that exports the shifts of `query`. */
export function useExportAction(query: RouteInput<'exportTimesheet'>['query']): IconButtonProps {
  const { t } = useLocalization();
  const exportTimesheet = useExportTimesheet();
  const { run, isPending } = useAction(() => exportTimesheet({ query }));
  return {
    icon: 'tray-arrow-down',
    label: t('common.exportCsv'),
    isLoading: isPending,
    onPress: run,
  };
}
