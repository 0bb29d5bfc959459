import type { VendorDetail } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useDeleteVendor, useUpdateVendor } from '@services/vendors.service';

export function VendorArchiveActions({
  vendor: { id, name, isArchived },
}: {
  vendor: VendorDetail;
}): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const updateVendor = useUpdateVendor();
  const deleteVendor = useDeleteVendor();
  return (
    <>
      <ActionButton
        variant="outline"
        icon={isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
        label={t(isArchived ? 'vendors.restore' : 'vendors.archive')}
        confirmation={
          isArchived
            ? undefined
            : { title: t('vendors.archiveTitle', { name }), message: t('vendors.archiveMessage') }
        }
        successMessage={t('common.saved')}
        onPress={() => updateVendor({ params: { id }, body: { isArchived: !isArchived } })}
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
