import type { ReactElement } from 'react';
import { Column } from '@components/common';
import { FilterOptionGroup, TextField, type FieldProps } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import type { IconName } from '@theme/icons';
import { spacing } from '@theme/layout';

const SUGGESTION_LIMIT = 8;

type SuggestionFieldProps = FieldProps &
  FieldBinding<string | null | undefined, string> & {
    icon: IconName;
    suggestions: readonly string[];
  };

/** A name that is typed, or chosen with one tap. */
export function SuggestionField({ suggestions, ...field }: SuggestionFieldProps): ReactElement {
  const { t } = useLocalization();
  const options = [...new Set(suggestions)]
    .slice(0, SUGGESTION_LIMIT)
    .map(value => ({ value, label: value }));
  return (
    <Column gap={spacing.small}>
      <TextField kind="name" {...field} />
      {options.length > 0 && (
        <FilterOptionGroup
          label={t('deliveries.suggestions', { label: field.label })}
          options={options}
          value={field.value ?? ''}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
