import { createChargeBatchSchema, typedAmountSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { DateField } from '@components/inputs';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateChargeBatch } from '@services/accounting.service';
import { showToast } from '@utils/showToast';
import { ChargeFields, EMPTY_CHARGE } from './ChargeFields';
import { ChargeFormLayout } from './ChargeFormLayout';

const formSchema = createChargeBatchSchema.extend({ amount: typedAmountSchema });

export function ChargeBatchFormScreen(): ReactElement {
  const { t, getLocalDate } = useLocalization();
  const { goBack } = useAppNavigation();
  const createBatch = useCreateChargeBatch();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { ...EMPTY_CHARGE, date: getLocalDate() },
    async onSubmit(values, id) {
      const { unitCount } = await createBatch({ body: { ...formSchema.parse(values), id } });
      showToast(t('accounting.charges.posted', { count: unitCount }));
      goBack();
    },
  });

  return (
    <ChargeFormLayout
      title={t('accounting.charges.create')}
      submitLabel={t('accounting.charges.post')}
      form={form}
      charge={formSchema.safeParse(form.values).data}
    >
      <ChargeFields form={form} />
      <DateField label={t('common.date')} {...form.bindField('date')} />
    </ChargeFormLayout>
  );
}
