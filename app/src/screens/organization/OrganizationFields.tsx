import {
  MODULE_KEYS,
  ORGANIZATION_TYPES,
  type ModuleKey,
  type OrganizationType,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Card, Column } from '@components/common';
import { FieldFrame, OptionRow, SelectField, SwitchField } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { moduleIcons, type IconName } from '@theme/icons';
import { spacing } from '@theme/layout';
import { listCurrencyOptions, listTimeZoneOptions } from './regionOptions';

const TYPE_ICONS: Record<OrganizationType, IconName> = {
  residential: 'home-city-outline',
  business: 'office-building-outline',
  facility: 'warehouse',
};

export function OrganizationTypeField({
  value,
  onChange,
  error,
}: FieldBinding<OrganizationType>): ReactElement {
  const { t } = useLocalization();
  return (
    <FieldFrame label={t('organization.type')} error={error}>
      <Column role="radiogroup" aria-label={t('organization.type')} gap={spacing.small}>
        {ORGANIZATION_TYPES.map(type => (
          <OptionRow
            key={type}
            icon={TYPE_ICONS[type]}
            title={t(`organization.types.${type}`)}
            subtitle={t(`organization.typeHints.${type}`)}
            isSelected={type === value}
            onPress={() => type !== value && onChange(type)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}

export function RegionFields({
  timeZone,
  currency,
}: Record<'timeZone' | 'currency', FieldBinding<string> & { hint?: string }>): ReactElement {
  const { t, language } = useLocalization();
  return (
    <>
      <SelectField
        label={t('organization.timeZone')}
        hint={t('organization.timeZoneHint')}
        icon="earth"
        options={listTimeZoneOptions(language, timeZone.value)}
        {...timeZone}
      />
      <SelectField
        label={t('organization.currency')}
        icon="cash"
        options={listCurrencyOptions(language, currency.value)}
        {...currency}
      />
    </>
  );
}

type ModuleSwitchesProps = {
  enabledKeys: readonly ModuleKey[];
  isDisabled?: boolean;
  onToggle(key: ModuleKey): unknown;
};

export function ModuleSwitches({
  enabledKeys,
  isDisabled,
  onToggle,
}: ModuleSwitchesProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Card>
      {MODULE_KEYS.map(key => (
        <SwitchField
          key={key}
          icon={moduleIcons[key]}
          label={t(`home.modules.${key}`)}
          hint={t(`organization.moduleHints.${key}`)}
          value={enabledKeys.includes(key)}
          isDisabled={isDisabled}
          onChange={() => onToggle(key)}
        />
      ))}
    </Card>
  );
}
