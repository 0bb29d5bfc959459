import { createRoundRouteSchema, type RoundRoute } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { TextField } from '@components/inputs';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateRoundRoute, useRoundRoute, useUpdateRoundRoute } from '@services/rounds.service';
import { showToast } from '@utils/showToast';
import { CheckpointsField } from './CheckpointsField';

function RouteForm({ route }: { route?: RoundRoute }): ReactElement {
  const { t } = useLocalization();
  const { replace, goBack } = useAppNavigation();
  const createRoute = useCreateRoundRoute();
  const updateRoute = useUpdateRoundRoute();
  const form = useSchemaForm({
    schema: createRoundRouteSchema,
    defaultValues: { name: route?.name ?? '', checkpoints: route?.checkpoints ?? [] },
    async onSubmit(values, id) {
      if (route) {
        await updateRoute({ params: { id: route.id }, body: values });
        goBack();
      } else {
        await createRoute({ body: { ...values, id } });
        replace('RoundRouteDetail', { routeId: id });
      }
      showToast(t('common.saved'));
    },
  });

  return (
    <FormLayout title={t(route ? 'rounds.editor.editRoute' : 'rounds.editor.newRoute')} form={form}>
      <TextField
        label={t('rounds.editor.routeName')}
        icon="map-marker-path"
        autoFocus={!route}
        {...form.bindField('name')}
      />
      <CheckpointsField {...form.bindField('checkpoints')} />
    </FormLayout>
  );
}

export function RoundRouteFormScreen(): ReactElement {
  return <RouteForm />;
}

export function RoundRouteEditScreen({ route }: ScreenProps<'RoundRouteEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('rounds.editor.editRoute')}
      id={route.params.routeId}
      useRecord={useRoundRoute}
    >
      {roundRoute => <RouteForm route={roundRoute} />}
    </RecordFormLoader>
  );
}
