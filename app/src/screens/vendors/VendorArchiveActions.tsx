import type { VendorDetail } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useDeleteVendor, useSetVendorArchived } from '@services/vendors.service';

export function VendorArchiveActions({
  vendor: { id, name, archivedAt },
}: {
  vendor: VendorDetail;
}): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const setVendorArchived = useSetVendorArchived();
  const deleteVendor = useDeleteVendor();
  return (
    <>
      <ActionButton
        variant="outline"
        icon={archivedAt ? 'archive-arrow-up-outline' : 'archive-outline'}
        label={t(archivedAt ? 'vendors.restore' : 'vendors.archive')}
        confirmation={
          archivedAt
            ? undefined
            : { title: t('vendors.archiveTitle', { name }), message: t('vendors.archiveMessage') }
        }
        successMessage={t('common.saved')}
        onPress={() => setVendorArchived({ params: { id }, body: { isArchived: !archivedAt } })}
      />
      <ActionButton
        variant="redText"
        label={t('common.delete')}
        confirmation={{
          title: t('vendors.deleteTitle', { name }),
          message: t('vendors.deleteMessage'),
        }}
        onPress={() => deleteVendor({ params: { id } }).then(goBack)}
      />
    </>
  );
}
