import {
  createLedgerEntrySchema,
  LEDGER_ENTRY_KINDS,
  typedAmountSchema,
  type LedgerEntryKind,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ChoiceField, DateField, TextField, UnitField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateLedgerEntry } from '@services/accounting.service';
import { showToast } from '@utils/showToast';
import { ENTRY_APPEARANCES } from '../accountingAppearance';
import { AmountField } from '../AmountField';

const formSchema = createLedgerEntrySchema.extend({ amount: typedAmountSchema });

export function LedgerEntryFormScreen({ route }: ScreenProps<'LedgerEntryForm'>): ReactElement {
  const { t, getLocalDate } = useLocalization();
  const { goBack } = useAppNavigation();
  const createEntry = useCreateLedgerEntry();
  const initialKind = route.params?.kind === 'charge' ? 'charge' : 'payment';
  const defaultDescriptions = { charge: '', payment: t('accounting.kinds.payment') };
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      kind: initialKind,
      unitId: route.params?.unitId ?? '',
      amount: '',
      description: defaultDescriptions[initialKind],
      date: getLocalDate(),
      reference: '',
    },
    async onSubmit(values, id) {
      await createEntry({ body: { ...formSchema.parse(values), id } });
      showToast(t(`accounting.entry.created.${values.kind}`));
      goBack();
    },
  });
  const { kind, unitId, description } = form.values;

  function changeKind(newKind: LedgerEntryKind): void {
    form.setValue('kind', newKind);
    if (description === defaultDescriptions[kind])
      form.setValue('description', defaultDescriptions[newKind]);
  }

  return (
    <FormLayout title={t(`accounting.entry.create.${kind}`)} form={form}>
      <ChoiceField
        label={t('accounting.entry.kind')}
        options={LEDGER_ENTRY_KINDS.map(value => ({
          value,
          label: t(`accounting.kinds.${value}`),
          icon: ENTRY_APPEARANCES[value].icon,
        }))}
        value={kind}
        onChange={changeKind}
      />
      <UnitField label={t('common.unit')} {...form.bindField('unitId')} />
      <AmountField
        payingUnitId={kind === 'payment' ? unitId : undefined}
        {...form.bindField('amount')}
      />
      <TextField label={t('accounting.description')} {...form.bindField('description')} />
      <DateField
        label={t('common.date')}
        hint={t('accounting.entry.dateHint')}
        {...form.bindField('date')}
      />
      <TextField
        label={t('accounting.reference')}
        hint={t('accounting.referenceHint')}
        isOptional
        {...form.bindField('reference')}
      />
    </FormLayout>
  );
}
