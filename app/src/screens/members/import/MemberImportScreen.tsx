import { IMPORT_COLUMNS, type ImportResult } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { FactList, Notice, SectionHeading } from '@components/common';
import { TextField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useImportMembers } from '@services/members.service';
import { hasUnitRelations } from '../memberAppearance';
import { ImportOutcome } from './ImportOutcome';
import { ImportPreview } from './ImportPreview';

const tableFormSchema = z.object({ table: z.string().min(1) });

export function MemberImportScreen(): ReactElement {
  const { t } = useLocalization();
  const hasRelations = hasUnitRelations(useMembership().organization);
  const importMembers = useImportMembers();
  const [preview, setPreview] = useState<ImportResult>();
  const [outcome, setOutcome] = useState<ImportResult>();
  const form = useSchemaForm({
    schema: tableFormSchema,
    defaultValues: { table: '' },
    onSubmit: async ({ table }) =>
      setPreview(await importMembers({ query: { dryRun: true }, body: table })),
  });
  const columns = IMPORT_COLUMNS.filter(column => hasRelations || column !== 'relation');
  const { table } = form.values;

  if (outcome) return <ImportOutcome summary={outcome.summary} />;
  if (preview) {
    return (
      <ImportPreview
        preview={preview}
        onEdit={() => setPreview(undefined)}
        onApply={async () => setOutcome(await importMembers({ body: table }))}
      />
    );
  }
  return (
    // The table stays unsaved after a preview.
    <FormLayout
      title={t('members.import.title')}
      form={{ ...form, isDirty: table !== '' }}
      submitLabel={t('members.import.preview')}
    >
      <Notice message={t('members.import.hint')} />
      <TextField
        label={t('members.import.table')}
        placeholder={t('members.import.example')}
        kind="multiline"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={styles.table}
        {...form.bindField('table')}
      />
      <SectionHeading title={t('members.import.columnsTitle')} />
      <FactList
        facts={columns.map(column => ({
          label: t(`members.import.columns.${column}`),
          value: t(`members.import.columnHints.${column}`),
        }))}
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({ table: { height: 180 } });
