import { useState } from 'react';
import type { IconName } from '@theme/icons';
import { useDisclosure, type Disclosure } from './useDisclosure';
import { useLocalization } from './useLocalization';
import type { FieldBinding } from './useSchemaForm';

type FilterSheetState<Name extends string> = Disclosure & {
  values: Partial<Record<Name, string>>;
  isActive: boolean;
  /** Opens the sheet, and shows the number of filters in use. */
  headerAction: { icon: IconName; label: string; badgeCount: number; onPress(): void };
  bindField(name: Name): FieldBinding<string | undefined, string> & { onClear(): void };
};

/** The state of a `FilterSheet`, whose fields apply as soon as they change. */
export function useFilterSheet<Name extends string>(): FilterSheetState<Name> {
  const { t } = useLocalization();
  const sheet = useDisclosure();
  const [values, setValues] = useState<Partial<Record<Name, string>>>({});
  const badgeCount = Object.values(values).filter(Boolean).length;

  return {
    ...sheet,
    values,
    isActive: badgeCount > 0,
    headerAction: {
      icon: 'filter-variant',
      label: t('common.filters'),
      badgeCount,
      onPress: sheet.open,
    },
    bindField: name => ({
      value: values[name],
      onChange: value => setValues({ ...values, [name]: value || undefined }),
      onClear: () => setValues({ ...values, [name]: undefined }),
    }),
  };
}
