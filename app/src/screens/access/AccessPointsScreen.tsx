import { accessPointBodySchema, type AccessPoint } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ListCard } from '@components/common';
import { TextField } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import {
  useAccessPoints,
  useCreateAccessPoint,
  useDeleteAccessPoint,
  useUpdateAccessPoint,
} from '@services/access.service';
import { showToast } from '@utils/showToast';

/** An `accessPoint` with no id is a new one. */
function AccessPointSheet({
  accessPoint: { id, name = '' },
  onClose,
}: {
  accessPoint: Partial<AccessPoint>;
  onClose(): void;
}): ReactElement {
  const { t } = useLocalization();
  const createAccessPoint = useCreateAccessPoint();
  const updateAccessPoint = useUpdateAccessPoint();
  const deleteAccessPoint = useDeleteAccessPoint();
  const form = useSchemaForm({
    schema: accessPointBodySchema,
    defaultValues: { name },
    async onSubmit(body, newId) {
      await (id
        ? updateAccessPoint({ params: { id }, body })
        : createAccessPoint({ body: { ...body, id: newId } }));
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(id ? 'access.accessPoint' : 'access.newAccessPoint')}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t('access.name')}
        placeholder={t('access.namePlaceholder')}
        autoFocus
        onSubmitEditing={form.submit}
        {...form.bindField('name')}
      />
      {id ? (
        <ActionButton
          variant="redText"
          label={t('common.delete')}
          successMessage={t('access.accessPointDeleted')}
          confirmation={{
            title: t('access.deleteTitle', { name }),
            message: t('access.deleteMessage'),
          }}
          onPress={() => deleteAccessPoint({ params: { id } }).then(onClose)}
        />
      ) : null}
    </FormSheet>
  );
}

export function AccessPointsScreen(): ReactElement {
  const { t } = useLocalization();
  const accessPoints = useAccessPoints();
  const [editedPoint, setEditedPoint] = useState<Partial<AccessPoint>>();
  return (
    <>
      <ListLayout
        title={t('access.accessPoints')}
        subtitle={t('access.accessPointsHint')}
        query={accessPoints}
        empty={{ icon: 'door', message: t('access.emptyAccessPoints') }}
        createAction={{ label: t('access.newAccessPoint'), onPress: () => setEditedPoint({}) }}
        renderItem={accessPoint => (
          <ListCard
            icon="door"
            title={accessPoint.name}
            onPress={() => setEditedPoint(accessPoint)}
          />
        )}
      />
      {editedPoint && (
        <AccessPointSheet accessPoint={editedPoint} onClose={() => setEditedPoint(undefined)} />
      )}
    </>
  );
}
