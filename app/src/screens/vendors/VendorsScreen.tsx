import { useState, type ReactElement } from 'react';
import { Avatar, ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useVendors } from '@services/vendors.service';
import { moduleIcons } from '@theme/icons';
import { joinDetails } from '@utils/text';

export function VendorsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const canCreate = usePermission('vendors:write');
  const [isArchived, setIsArchived] = useState(false);
  const search = useSearch();
  const vendors = useVendors({ query: { isArchived, search: search.term } });
  const filterOptions = [
    { value: false, label: t('vendors.filters.active') },
    { value: true, label: t('vendors.filters.archived') },
  ];

  return (
    <ListLayout
      title={t('home.modules.vendors')}
      subtitle={useMembership().organization.name}
      query={vendors}
      search={search}
      header={
        <FilterOptionGroup options={filterOptions} value={isArchived} onChange={setIsArchived} />
      }
      empty={{
        icon: moduleIcons.vendors,
        message: t(isArchived ? 'vendors.emptyArchive' : 'vendors.empty'),
      }}
      createAction={
        canCreate &&
        !isArchived && { label: t('vendors.newVendor'), onPress: () => navigate('VendorForm') }
      }
      renderItem={({ id, name, serviceType, contactName, activeTicketCount: count }) => (
        <ListCard
          leading={<Avatar name={name} />}
          title={name}
          subtitle={joinDetails(serviceType, contactName)}
          status={
            count > 0 ? { label: t('vendors.ticketCount', { count }), tone: 'gold' } : undefined
          }
          onPress={() => navigate('VendorDetail', { vendorId: id })}
        />
      )}
    />
  );
}
