import { CHARGE_METHODS, type ChargeMethod } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ChoiceField, TextField } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { AmountField } from '../AmountField';
import { ChargedUnitsField } from './ChargedUnitsField';

export const EMPTY_CHARGE = {
  description: '',
  method: 'fixed',
  amount: '',
  unitIds: null,
} as const;

type ChargeBindings = {
  bindField(name: 'description' | 'amount'): FieldBinding<string>;
} & { bindField(name: 'method'): FieldBinding<ChargeMethod> } & {
  bindField(name: 'unitIds'): FieldBinding<string[] | null | undefined>;
};

/** The fields that a one-time and a monthly charge share. */
export function ChargeFields({ form }: { form: ChargeBindings }): ReactElement {
  const { t } = useLocalization();
  const method = form.bindField('method');
  return (
    <>
      <TextField label={t('accounting.description')} {...form.bindField('description')} />
      <ChoiceField
        label={t('accounting.charges.method')}
        hint={t(`accounting.charges.methodHints.${method.value}`)}
        options={CHARGE_METHODS.map(value => ({
          value,
          label: t(`accounting.charges.methods.${value}`),
        }))}
        {...method}
      />
      <AmountField
        label={t(`accounting.charges.amounts.${method.value}`)}
        {...form.bindField('amount')}
      />
      <ChargedUnitsField {...form.bindField('unitIds')} />
    </>
  );
}
