import type { IconButtonProps } from '@components/buttons';
import { useAction } from './useAction';
import { useLocalization } from './useLocalization';

/** The header button that runs `exportCsv`. */
export function useExportAction(exportCsv: () => Promise<void>): IconButtonProps {
  const { t } = useLocalization();
  const { run, isPending } = useAction(exportCsv);
  return {
    icon: 'download-outline',
    label: t('common.exportCsv'),
    isLoading: isPending,
    onPress: run,
  };
}
