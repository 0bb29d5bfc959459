import type { ReactElement, ReactNode } from 'react';
import { useLocalization } from '@hooks/useLocalization';
import { Button } from '../buttons/Button';
import { BottomSheet } from './BottomSheet';

type FilterSheetProps = { onClose(): void; children: ReactNode };

/** The filters of a list that need a picker. `useFilterSheet` holds their values. */
export function FilterSheet({ onClose, children }: FilterSheetProps): ReactElement {
  const { t } = useLocalization();
  return (
    <BottomSheet
      title={t('common.filters')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {children}
    </BottomSheet>
  );
}
