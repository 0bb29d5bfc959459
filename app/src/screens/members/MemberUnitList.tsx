import { unitSaleSchema, type Member, type MemberUnit } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { AppText, EqualColumns, ListCard, SectionHeading } from '@components/common';
import { MemberField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRecordUnitSale, useUpdateMember } from '@services/members.service';
import { showToast } from '@utils/showToast';
import { joinDetails } from '@utils/text';
import { describeRelation, getMemberName, hasUnitRelations } from './memberAppearance';

type MemberUnitProps = { member: Member; unit: MemberUnit };

function UnitSaleSheet({
  member,
  unit: { unitId, label },
  onClose,
}: MemberUnitProps & { onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const recordUnitSale = useRecordUnitSale();
  const form = useSchemaForm({
    schema: unitSaleSchema,
    defaultValues: { unitId, buyerMemberId: null },
    async onSubmit(body) {
      await recordUnitSale({ params: { id: member.id }, body });
      showToast(t('members.units.saleRecorded'));
      onClose();
      if (!body.buyerMemberId) navigate('InviteMember', { unitId });
    },
  });

  return (
    <FormSheet
      title={t('members.units.saleTitle', { label })}
      form={form}
      submitLabel={t('members.units.recordSale')}
      onClose={onClose}
    >
      <AppText tone="secondary">{t('members.units.saleMessage', { label })}</AppText>
      <MemberField
        label={t('members.units.buyer')}
        hint={t('members.units.buyerHint')}
        isOptional
        onClear={() => form.setValue('buyerMemberId', null)}
        {...form.bindField('buyerMemberId')}
      />
    </FormSheet>
  );
}

/** An owner who moves out keeps the unit, and anyone else loses it. */
function MoveOutButton({ member, unit }: MemberUnitProps): ReactElement {
  const { t } = useLocalization();
  const updateMember = useUpdateMember();
  const isOwner = unit.relation === 'owner';
  const otherUnits = member.units.filter(other => other !== unit);
  const units = isOwner ? [...otherUnits, { ...unit, isOccupant: false }] : otherUnits;

  return (
    <ActionButton
      variant="outline"
      isCompact
      label={t('members.units.moveOut')}
      confirmation={{
        title: t('members.units.moveOutTitle', {
          name: getMemberName(member, t),
          label: unit.label,
        }),
        message: t(isOwner ? 'members.units.ownerMoveOutMessage' : 'members.units.moveOutMessage'),
      }}
      successMessage={t('common.saved')}
      onPress={() => updateMember({ params: { id: member.id }, body: { units } })}
    />
  );
}

export function MemberUnitList({ member }: { member: Member }): ReactElement {
  const { t, formatDate } = useLocalization();
  const hasRelations = hasUnitRelations(useMembership().organization);
  const [soldUnit, setSoldUnit] = useState<MemberUnit>();
  const canRecordDeparture =
    hasRelations && member.isManageable && ['active', 'suspended'].includes(member.status);

  return (
    <>
      {member.units.length > 0 && <SectionHeading title={t('members.units.title')} />}
      {member.units.map(unit => (
        <ListCard
          key={unit.unitId}
          icon="home-outline"
          title={unit.label}
          subtitle={joinDetails(
            hasRelations && describeRelation(unit, t),
            t('members.units.since', { date: formatDate(unit.startDate) }),
          )}
        >
          {canRecordDeparture && (
            <EqualColumns>
              {(unit.isOccupant || unit.relation !== 'owner') && (
                <MoveOutButton member={member} unit={unit} />
              )}
              {unit.relation === 'owner' && (
                <Button
                  variant="outline"
                  isCompact
                  label={t('members.units.recordSale')}
                  onPress={() => setSoldUnit(unit)}
                />
              )}
            </EqualColumns>
          )}
        </ListCard>
      ))}
      {soldUnit && (
        <UnitSaleSheet member={member} unit={soldUnit} onClose={() => setSoldUnit(undefined)} />
      )}
    </>
  );
}
