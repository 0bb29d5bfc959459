import {
  createUnitRangeSchema,
  createUnitSchema,
  expandUnitRange,
  type UnitRecord,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Notice } from '@components/common';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm, type FieldBinding } from '@hooks/useSchemaForm';
import { useCreateUnit, useCreateUnitRange, useUpdateUnit } from '@services/organization.service';
import { showToast } from '@utils/showToast';

const PREVIEW_LABEL_COUNT = 3;

function ShareField(binding: FieldBinding<string | null | undefined>): ReactElement {
  const { t } = useLocalization();
  return (
    <TextField
      kind="decimal"
      isOptional
      label={t('organization.units.share')}
      hint={t('organization.units.shareHint')}
      {...binding}
    />
  );
}

export function UnitSheet({ unit, onClose }: { unit?: UnitRecord; onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const createUnit = useCreateUnit();
  const updateUnit = useUpdateUnit();
  const form = useSchemaForm({
    schema: createUnitSchema,
    defaultValues: { label: unit?.label ?? '', ownershipShare: unit?.ownershipShare ?? '' },
    async onSubmit(body, id) {
      await (unit
        ? updateUnit({ params: { id: unit.id }, body })
        : createUnit({ body: { ...body, id } }));
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(unit ? 'organization.units.edit' : 'organization.units.new')}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t('organization.units.label')}
        autoFocus={!unit}
        onSubmitEditing={form.submit}
        {...form.bindField('label')}
      />
      <ShareField {...form.bindField('ownershipShare')} />
    </FormSheet>
  );
}

function abbreviateLabels(labels: readonly string[]): string {
  if (labels.length <= PREVIEW_LABEL_COUNT + 1) return labels.join(', ');
  return `${labels.slice(0, PREVIEW_LABEL_COUNT).join(', ')} … ${labels[labels.length - 1]}`;
}

export function UnitRangeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const createUnitRange = useCreateUnitRange();
  const form = useSchemaForm({
    schema: createUnitRangeSchema,
    defaultValues: { firstLabel: '', lastLabel: '', ownershipShare: '' },
    async onSubmit(body) {
      const result = await createUnitRange({ body });
      showToast(
        t(`organization.units.${result.skippedCount > 0 ? 'rangeSkipped' : 'rangeAdded'}`, result),
      );
      onClose();
    },
  });
  const labels = expandUnitRange(form.values.firstLabel, form.values.lastLabel);

  return (
    <FormSheet
      title={t('organization.units.addRange')}
      form={form}
      submitLabel={t('common.add')}
      onClose={onClose}
    >
      <TextField
        label={t('organization.units.first')}
        placeholder="A-1"
        autoCorrect={false}
        autoFocus
        {...form.bindField('firstLabel')}
      />
      <TextField
        label={t('organization.units.last')}
        placeholder="A-120"
        autoCorrect={false}
        {...form.bindField('lastLabel')}
      />
      {labels && (
        <Notice
          tone="green"
          message={t('organization.units.rangePreview', {
            unitCount: labels.length,
            labels: abbreviateLabels(labels),
          })}
        />
      )}
      <ShareField {...form.bindField('ownershipShare')} />
    </FormSheet>
  );
}
