import { createLocationSchema, LOCATION_RADIUS_M, type LocationRecord } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { NumberField, TextField } from '@components/inputs';
import { PositionField } from '@components/inputs/PositionField';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import {
  useCreateLocation,
  useLocation,
  useLocations,
  useUpdateLocation,
} from '@services/organization.service';
import { showToast } from '@utils/showToast';
import { ArchiveButton } from './ArchiveControls';
import { createLocationPin } from './locationPins';

function LocationForm({ location }: { location?: LocationRecord }): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const createLocation = useCreateLocation();
  const updateLocation = useUpdateLocation();
  const otherLocations = useLocations().data?.filter(({ id }) => id !== location?.id);
  const { name = '', lat, lng, radiusM = LOCATION_RADIUS_M.default } = location ?? {};
  const form = useSchemaForm({
    schema: createLocationSchema,
    defaultValues: { name, lat, lng, radiusM },
    async onSubmit(body, id) {
      if (location) await updateLocation({ params: { id: location.id }, body });
      else await createLocation({ body: { ...body, id } });
      showToast(t('common.saved'));
      goBack();
    },
  });
  const coordinateErrors = [form.bindField('lat').error, form.bindField('lng').error];

  return (
    <FormLayout
      title={t(location ? 'organization.locations.edit' : 'organization.locations.new')}
      subtitle={location?.isArchived ? t('organization.archive.status') : undefined}
      form={form}
    >
      <TextField label={t('organization.name')} {...form.bindField('name')} />
      <PositionField
        label={t('organization.locations.position')}
        value={form.values}
        radiusM={form.values.radiusM}
        referencePins={otherLocations?.map(createLocationPin)}
        error={coordinateErrors.find(Boolean)}
        onChange={position => {
          form.setValue('lat', position.lat);
          form.setValue('lng', position.lng);
        }}
      />
      <NumberField
        label={t('organization.locations.radius')}
        hint={t('organization.locations.radiusHint')}
        minimum={LOCATION_RADIUS_M.minimum}
        maximum={LOCATION_RADIUS_M.maximum}
        step={10}
        {...form.bindField('radiusM')}
      />
      {location && (
        <ArchiveButton
          name={location.name}
          isArchived={location.isArchived}
          confirmationMessage={t('organization.locations.archiveMessage')}
          onChange={isArchived =>
            updateLocation({ params: { id: location.id }, body: { isArchived } }).then(goBack)
          }
        />
      )}
    </FormLayout>
  );
}

export function LocationFormScreen(): ReactElement {
  return <LocationForm />;
}

export function LocationEditScreen({ route }: ScreenProps<'LocationEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('organization.locations.edit')}
      id={route.params.locationId}
      useRecord={useLocation}
    >
      {location => <LocationForm location={location} />}
    </RecordFormLoader>
  );
}
