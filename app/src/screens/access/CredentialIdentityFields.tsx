import { CREDENTIAL_KINDS, encodeWiegandNumber, type RouteInput } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ChoiceField, MemberField, NumberField, TextField } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import type { SchemaForm } from '@hooks/useSchemaForm';
import { CREDENTIAL_ICONS } from './credentialAppearance';

type CredentialBody = RouteInput<'createCredential'>['body'];

/** The form keeps both notations of a card, so that switching between them loses nothing. */
export type CredentialFormValues = CredentialBody &
  Required<Pick<CredentialBody, 'value' | 'wiegand'>> & { isWiegand: boolean };

export function buildCredentialBody({
  isWiegand,
  value,
  wiegand,
  ...fields
}: CredentialFormValues): CredentialBody {
  return fields.kind === 'card' && isWiegand ? { ...fields, wiegand } : { ...fields, value };
}

/** The holder, kind and number, which do not change after the credential is issued. */
export function CredentialIdentityFields({
  form: { values, bindField },
}: {
  form: SchemaForm<CredentialFormValues>;
}): ReactElement {
  const { t } = useLocalization();
  const isCard = values.kind === 'card';
  const valueField = bindField('value');
  const cardNumberField = bindField('wiegand.cardNumber');
  const encodedNumber = encodeWiegandNumber(values.wiegand);

  return (
    <>
      <MemberField label={t('access.holder')} {...bindField('memberId')} />
      <ChoiceField
        label={t('visitors.type')}
        options={CREDENTIAL_KINDS.map(value => ({
          value,
          label: t(`access.kinds.${value}`),
          icon: CREDENTIAL_ICONS[value],
        }))}
        {...bindField('kind')}
      />
      {isCard && (
        <ChoiceField
          label={t('access.cardFormat')}
          options={[
            { value: false, label: t('access.plainNumber') },
            { value: true, label: t('access.wiegand') },
          ]}
          {...bindField('isWiegand')}
        />
      )}
      {isCard && values.isWiegand ? (
        <>
          <NumberField label={t('access.facilityCode')} {...bindField('wiegand.facilityCode')} />
          <NumberField
            label={t('access.cardNumber')}
            hint={
              Number.isNaN(Number(encodedNumber))
                ? undefined
                : t('access.wiegandHint', { number: encodedNumber })
            }
            {...cardNumberField}
            error={cardNumberField.error ?? valueField.error}
          />
        </>
      ) : (
        <TextField
          label={t(isCard ? 'access.cardNumber' : 'visitors.plate')}
          kind="code"
          {...valueField}
        />
      )}
    </>
  );
}
