import { useState, type ReactElement } from 'react';
import { ListCard, MapPanel } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useLocations } from '@services/organization.service';
import { ArchiveFilter } from './ArchiveControls';
import { createLocationPin } from './locationPins';

export function LocationsScreen(): ReactElement {
  const { t, formatDistance } = useLocalization();
  const { navigate } = useAppNavigation();
  const canEdit = usePermission('organization:write');
  const [isArchived, setIsArchived] = useState(false);
  const search = useSearch();
  const locations = useLocations({ query: { isArchived, search: search.term } });
  const pins = locations.data?.map(createLocationPin) ?? [];
  const isLoading = !locations.data && !locations.error;

  return (
    <ListLayout
      title={t('organization.locations.title')}
      subtitle={useMembership().organization.name}
      query={locations}
      search={search}
      header={
        <>
          <ArchiveFilter value={isArchived} onChange={setIsArchived} />
          {(isLoading || pins.length > 0) && (
            <MapPanel pins={pins} accessibilityLabel={t('organization.locations.map')} />
          )}
        </>
      }
      empty={{
        icon: 'map-marker-outline',
        message: t(isArchived ? 'organization.archive.empty' : 'organization.locations.empty'),
      }}
      createAction={
        canEdit &&
        !isArchived && {
          label: t('organization.locations.new'),
          onPress: () => navigate('LocationForm'),
        }
      }
      renderItem={location => (
        <ListCard
          icon="map-marker-radius-outline"
          title={location.name}
          subtitle={t('organization.locations.radiusValue', {
            distance: formatDistance(location.radiusM),
          })}
          onPress={
            canEdit ? () => navigate('LocationEdit', { locationId: location.id }) : undefined
          }
        />
      )}
    />
  );
}
