import { UNIT_RELATIONS, type UnitAssignment, type UnitRelation } from '@gatefold/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@components/buttons';
import { Card, Column, Row } from '@components/common';
import { ChoiceField, DateField, LocationField, SwitchField, UnitField } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { hasUnitRelations } from './memberAppearance';

function RemovableField({
  onRemove,
  children,
}: {
  onRemove: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useLocalization();
  return (
    <Row gap={4} style={styles.row}>
      <Column fill>{children}</Column>
      <IconButton icon="trash-can-outline" label={t('common.remove')} onPress={onRemove} />
    </Row>
  );
}

export function UnitAssignmentsField({
  value: units = [],
  onChange,
  error,
  defaultRelation,
}: FieldBinding<UnitAssignment[] | undefined> & { defaultRelation: UnitRelation }): ReactElement {
  const { t, getLocalDate } = useLocalization();
  const hasRelations = hasUnitRelations(useMembership().organization);
  const relationOptions = UNIT_RELATIONS.map(value => ({
    value,
    label: t(`common.relations.${value}`),
  }));

  function renderAssignment(unit: UnitAssignment, index: number): ReactElement {
    const updateUnit = (changes: Partial<UnitAssignment>): void =>
      onChange(units.map(other => (other === unit ? { ...unit, ...changes } : other)));
    return (
      <Card key={index}>
        <RemovableField onRemove={() => onChange(units.filter(other => other !== unit))}>
          <UnitField
            label={t('common.unit')}
            value={unit.unitId}
            onChange={unitId =>
              unitId !== unit.unitId && updateUnit({ unitId, startDate: undefined })
            }
          />
        </RemovableField>
        {hasRelations && (
          <>
            <ChoiceField
              label={t('members.units.relation')}
              options={relationOptions}
              value={unit.relation}
              onChange={relation => updateUnit({ relation, isOccupant: true })}
            />
            {unit.relation === 'owner' && (
              <SwitchField
                label={t('members.units.occupant')}
                hint={t('members.units.occupantHint')}
                value={unit.isOccupant ?? true}
                onChange={isOccupant => updateUnit({ isOccupant })}
              />
            )}
            <DateField
              label={t('members.units.startDate')}
              value={unit.startDate ?? getLocalDate()}
              onChange={startDate => updateUnit({ startDate })}
            />
          </>
        )}
      </Card>
    );
  }

  return (
    <>
      {units.map(renderAssignment)}
      <UnitField
        label={t('members.units.add')}
        isOptional
        error={error}
        value={null}
        onChange={unitId => onChange([...units, { unitId, relation: defaultRelation }])}
      />
    </>
  );
}

export function LocationAssignmentsField({
  value: locationIds = [],
  onChange,
  error,
}: FieldBinding<string[] | undefined>): ReactElement {
  const { t } = useLocalization();
  const setLocationIds = (ids: string[]): void => onChange([...new Set(ids)]);
  return (
    <>
      {locationIds.map(id => (
        <RemovableField
          key={id}
          onRemove={() => onChange(locationIds.filter(other => other !== id))}
        >
          <LocationField
            label={t('common.location')}
            value={id}
            onChange={newId =>
              setLocationIds(locationIds.map(other => (other === id ? newId : other)))
            }
          />
        </RemovableField>
      ))}
      <LocationField
        label={t('members.locations.add')}
        isOptional
        error={error}
        value={null}
        onChange={id => setLocationIds([...locationIds, id])}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
