import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton } from '@components/buttons';
import { FactList, Notice, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { useVendor } from '@services/vendors.service';
import { formatPhone } from '@utils/formatPhone';
import { VendorArchiveActions } from './VendorArchiveActions';
import { VendorMembers } from './VendorMembers';
import { VendorTickets } from './VendorTickets';

export function VendorDetailScreen({ route }: ScreenProps<'VendorDetail'>): ReactElement {
  const { vendorId } = route.params;
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { sharing } = useRuntime().device;
  const query = useVendor({ params: { id: vendorId } });
  const canEdit = usePermission('vendors:write');
  const canArchive = usePermission('vendors:admin');
  const canManageTickets = usePermission('maintenance:admin');

  return (
    <DetailLayout
      title={t('vendors.vendor')}
      headerActions={[
        canEdit && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigate('VendorEdit', { vendorId }),
        },
      ]}
      query={query}
      renderFooter={({ contactPhone }) =>
        contactPhone ? (
          <ActionButton
            icon="phone"
            label={t('common.call')}
            onPress={() => sharing.dialNumber(contactPhone)}
          />
        ) : null
      }
    >
      {vendor => (
        <>
          <SummaryPanel
            label={vendor.serviceType}
            title={vendor.name}
            status={vendor.isArchived ? { label: t('vendors.archived'), tone: 'navy' } : undefined}
          />
          <FactList
            facts={[
              { label: t('vendors.contactName'), value: vendor.contactName },
              {
                label: t('vendors.phone'),
                value: formatPhone(vendor.contactPhone) ?? t('common.none'),
              },
              { label: t('vendors.email'), value: vendor.contactEmail },
            ]}
          />
          {vendor.notes ? <Notice icon="note-text-outline" message={vendor.notes} /> : null}
          {canManageTickets && !vendor.isArchived && <VendorTickets vendorId={vendorId} />}
          {canManageTickets && canEdit && <VendorMembers vendor={vendor} />}
          {canArchive && <VendorArchiveActions vendor={vendor} />}
        </>
      )}
    </DetailLayout>
  );
}
