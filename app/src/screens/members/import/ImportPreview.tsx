import type { ImportError, ImportResult, ImportRow } from '@gatefold/contract';
import { usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Button } from '@components/buttons';
import { AppText, Column, ListCard, Notice } from '@components/common';
import { ScreenHeader } from '@components/headers';
import { ScreenFrame } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { readableWidth, spacing } from '@theme/layout';
import { formatPhone } from '@utils/formatPhone';
import { joinDetails } from '@utils/text';
import { describeRelation, hasUnitRelations } from '../memberAppearance';
import { ImportFigures } from './ImportOutcome';

function ErrorCard({ error }: { error: ImportError }): ReactElement {
  const { t, describeErrorCode } = useLocalization();
  const { row, column, value } = error;
  return (
    <ListCard
      title={joinDetails(
        t('members.import.row', { row }),
        column && t(`members.import.columns.${column}`),
      )}
      subtitle={value}
      edgeTone="red"
    >
      <AppText tone="red">{describeErrorCode(error)}</AppText>
    </ListCard>
  );
}

function RowCard({ importRow }: { importRow: ImportRow }): ReactElement {
  const { t, formatRoleName } = useLocalization();
  const { organization } = useMembership();
  const { row, action, fullName, email, phone, role, unitLabel, isNewUnit, relation, isOccupant } =
    importRow;
  const roleName = role && formatRoleName(role);
  const relationText =
    relation && hasUnitRelations(organization) && describeRelation({ relation, isOccupant }, t);
  const assignment = joinDetails(
    roleName,
    isNewUnit && unitLabel ? t('members.import.newUnit', { label: unitLabel }) : unitLabel,
    relationText !== roleName && relationText,
  );
  return (
    <ListCard
      title={fullName ?? email ?? unitLabel ?? ''}
      subtitle={role && assignment}
      status={{
        label: t(`members.import.actions.${action}`),
        tone: action === 'none' ? 'navy' : 'green',
      }}
    >
      <AppText variant="caption" tone="secondary">
        {joinDetails(t('members.import.row', { row }), email, formatPhone(phone))}
      </AppText>
    </ListCard>
  );
}

type ImportPreviewProps = {
  preview: ImportResult;
  onEdit: () => void;
  onApply: () => Promise<void>;
};

export function ImportPreview({ preview, onEdit, onApply }: ImportPreviewProps): ReactElement {
  const { t } = useLocalization();
  const { rows, errors, ignoredColumns, summary } = preview;
  const items = useMemo(() => [...errors, ...rows], [errors, rows]);
  const changeCount = rows.filter(row => row.action !== 'none').length;
  const canApply = errors.length === 0 && changeCount > 0;
  usePreventRemove(true, onEdit);

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('members.import.preview')}
          subtitle={t('members.import.previewHint')}
        />
      }
      footer={
        canApply ? (
          <ActionButton
            icon="check"
            label={t('members.import.apply', { count: changeCount })}
            onPress={onApply}
          />
        ) : (
          <Button icon="pencil-outline" label={t('members.import.editTable')} onPress={onEdit} />
        )
      }
    >
      <FlashList
        data={items}
        getItemType={item => ('code' in item ? 'error' : 'row')}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {'code' in item ? <ErrorCard error={item} /> : <RowCard importRow={item} />}
          </View>
        )}
        ListHeaderComponent={
          <Column style={[styles.item, styles.header]}>
            {errors.length > 0 && (
              <Notice
                tone="red"
                message={t('members.import.errorCount', { count: errors.length })}
              />
            )}
            {errors.length === 0 && changeCount === 0 && (
              <Notice message={t('members.import.noChanges')} />
            )}
            {canApply && <ImportFigures summary={summary} />}
            {ignoredColumns.length > 0 && (
              <Notice
                tone="gold"
                message={t('members.import.ignoredColumns', { titles: ignoredColumns.join(', ') })}
              />
            )}
          </Column>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  item: { ...readableWidth, paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
  header: { paddingTop: spacing.screen },
});
