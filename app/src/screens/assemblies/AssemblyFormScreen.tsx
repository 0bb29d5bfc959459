import { createAssemblySchema, type Assembly } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Card, SectionHeading } from '@components/common';
import { DateTimeField, NumberField, SwitchField, TextField } from '@components/inputs';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useAssembly, useCreateAssembly, useUpdateAssembly } from '@services/assemblies.service';
import { convertToInstant, shiftDate } from '@utils/dates';
import { showToast } from '@utils/showToast';

const DEFAULTS = { noticeDayCount: 14, time: '19:00', quorumPercent: 50 };

function AssemblyForm({ assembly }: { assembly?: Assembly }): ReactElement {
  const { t, timeZone, getLocalDate } = useLocalization();
  const { replace, goBack } = useAppNavigation();
  const createAssembly = useCreateAssembly();
  const updateAssembly = useUpdateAssembly();
  const {
    title = '',
    scheduledAt = convertToInstant(
      { date: shiftDate(getLocalDate(), DEFAULTS.noticeDayCount), time: DEFAULTS.time },
      timeZone,
    ),
    venue = '',
    agenda = '',
    quorumPercent = DEFAULTS.quorumPercent,
    isWeighted = false,
  } = assembly ?? {};
  const form = useSchemaForm({
    schema: createAssemblySchema,
    defaultValues: { title, scheduledAt, venue, agenda, quorumPercent, isWeighted },
    async onSubmit(body, id) {
      if (assembly) {
        await updateAssembly({ params: { id: assembly.id }, body });
        goBack();
      } else {
        await createAssembly({ body: { ...body, id } });
        replace('AssemblyDetail', { assemblyId: id });
      }
      showToast(t(assembly ? 'common.saved' : 'assemblies.scheduled'));
    },
  });

  return (
    <FormLayout
      title={t(assembly ? 'assemblies.edit' : 'assemblies.new')}
      form={form}
      submitLabel={t(assembly ? 'common.save' : 'assemblies.schedule')}
    >
      <TextField label={t('assemblies.title')} {...form.bindField('title')} />
      <DateTimeField label={t('assemblies.starts')} {...form.bindField('scheduledAt')} />
      <TextField
        label={t('assemblies.venue')}
        icon="map-marker-outline"
        isOptional
        {...form.bindField('venue')}
      />
      <TextField
        label={t('assemblies.agenda')}
        kind="multiline"
        isOptional
        hint={assembly ? undefined : t('assemblies.agendaHint')}
        {...form.bindField('agenda')}
      />
      {assembly?.status !== 'open' && (
        <>
          <SectionHeading title={t('assemblies.rules')} />
          <NumberField
            label={t('assemblies.quorum.field')}
            hint={t('assemblies.quorum.fieldHint')}
            maximum={100}
            step={5}
            {...form.bindField('quorumPercent')}
          />
          <Card>
            <SwitchField
              label={t('assemblies.weighted')}
              hint={t('assemblies.weightedHint')}
              {...form.bindField('isWeighted')}
            />
          </Card>
        </>
      )}
    </FormLayout>
  );
}

export function AssemblyFormScreen(): ReactElement {
  return <AssemblyForm />;
}

export function AssemblyEditScreen({ route }: ScreenProps<'AssemblyEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('assemblies.edit')}
      id={route.params.assemblyId}
      useRecord={useAssembly}
    >
      {assembly => <AssemblyForm assembly={assembly} />}
    </RecordFormLoader>
  );
}
