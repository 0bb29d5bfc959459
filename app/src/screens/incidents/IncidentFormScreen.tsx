import { createIncidentSchema, INCIDENT_CATEGORIES, INCIDENT_SEVERITIES } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Notice } from '@components/common';
import { ChoiceField, LocationField, TextField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { PhotoField } from '@components/photos';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateIncident } from '@services/incidents.service';
import { showToast } from '@utils/showToast';
import { useSosButton } from '../sos/useSosButton';
import { INCIDENT_CATEGORY_ICONS } from './incidentAppearance';

const parseNumber = (text: string | undefined): number | undefined =>
  text ? Number(text) : undefined;

export function IncidentFormScreen({ route }: ScreenProps<'IncidentForm'>): ReactElement {
  const { sosAlertId, roundRunId, checkpointIndex, lat, lng } = route.params ?? {};
  const { t } = useLocalization();
  const { replace } = useAppNavigation();
  const sosButton = useSosButton();
  const createIncident = useCreateIncident();
  const form = useSchemaForm({
    schema: createIncidentSchema,
    defaultValues: {
      description: '',
      photoIds: [],
      severity: sosAlertId ? 'high' : 'medium',
      sosAlertId,
      roundRunId,
      checkpointIndex: parseNumber(checkpointIndex),
      lat: parseNumber(lat),
      lng: parseNumber(lng),
    },
    async onSubmit(values, id) {
      await createIncident({ body: { ...values, id } });
      showToast(t('incidents.reported'));
      replace('IncidentDetail', { incidentId: id });
    },
  });
  const categoryOptions = INCIDENT_CATEGORIES.map(value => ({
    value,
    label: t(`incidents.categories.${value}`),
    icon: INCIDENT_CATEGORY_ICONS[value],
  }));
  const severityOptions = INCIDENT_SEVERITIES.map(value => ({
    value,
    label: t(`incidents.severities.${value}`),
  }));

  return (
    <FormLayout
      title={t('incidents.report')}
      form={form}
      submitLabel={t('incidents.sendReport')}
      submitIcon="send-outline"
    >
      {sosAlertId || roundRunId ? (
        <Notice
          icon="link-variant"
          message={t(sosAlertId ? 'incidents.fromSosAlert' : 'incidents.fromRound')}
        />
      ) : (
        <Notice
          tone="gold"
          message={t('incidents.emergencyHint')}
          action={{ label: t('incidents.sendSos'), onPress: sosButton.onPress }}
        />
      )}
      <ChoiceField
        label={t('incidents.category')}
        options={categoryOptions}
        {...form.bindField('category')}
      />
      <ChoiceField
        label={t('incidents.severity')}
        options={severityOptions}
        {...form.bindField('severity')}
      />
      <TextField
        label={t('incidents.description')}
        kind="multiline"
        placeholder={t('incidents.descriptionHint')}
        {...form.bindField('description')}
      />
      <LocationField
        label={t('common.location')}
        isOptional
        onClear={() => form.setValue('locationId', null)}
        {...form.bindField('locationId')}
      />
      <PhotoField label={t('photos.label')} isOptional {...form.bindField('photoIds')} />
    </FormLayout>
  );
}
