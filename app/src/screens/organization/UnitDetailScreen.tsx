import type { UnitMember, UnitRecord } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Avatar, EqualColumns, ListCard, SectionHeading, SummaryPanel } from '@components/common';
import { ListLayout, LoadedScreen } from '@components/layouts';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import {
  useDeleteUnit,
  useUnit,
  useUnitMembers,
  useUpdateUnit,
} from '@services/organization.service';
import { joinDetails } from '@utils/text';
import { hasUnitRelations } from '../members/memberAppearance';
import { ArchiveButton } from './ArchiveControls';
import { DeleteButton } from './DeleteButton';
import { UnitSheet } from './UnitSheets';

function UnitMemberCard({ member }: { member: UnitMember }): ReactElement {
  const { t, formatDate } = useLocalization();
  const { navigate } = useAppNavigation();
  const canOpenMember = usePermission('members:read');
  const hasRelations = hasUnitRelations(useMembership().organization);
  const name = member.fullName ?? t('organization.units.unnamedMember');
  return (
    <ListCard
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(
        member.status !== 'active' && t(`home.membershipStatuses.${member.status}`),
        t('organization.units.since', { date: formatDate(member.startDate) }),
        !member.isOccupant && t('organization.units.notOccupant'),
      )}
      status={
        hasRelations
          ? {
              label: t(`common.relations.${member.relation}`),
              tone: member.relation === 'owner' ? 'gold' : 'navy',
            }
          : undefined
      }
      onPress={canOpenMember ? () => navigate('MemberDetail', { memberId: member.id }) : undefined}
    />
  );
}

function UnitActions({ unit }: { unit: UnitRecord }): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const params = { id: unit.id };
  const updateUnit = useUpdateUnit();
  const deleteUnit = useDeleteUnit();
  const setArchived = (isArchived: boolean): Promise<unknown> =>
    updateUnit({ params, body: { isArchived } });
  const archival = useAction(() => setArchived(true), t('common.saved'));
  return (
    <EqualColumns>
      <DeleteButton
        name={unit.label}
        onDelete={() => deleteUnit({ params }).then(goBack)}
        nextStep={
          unit.isArchived
            ? { label: t('organization.archive.keep'), onPress: goBack }
            : { label: t('organization.archive.instead'), onPress: archival.run }
        }
      />
      <ArchiveButton
        name={unit.label}
        isArchived={unit.isArchived}
        confirmationMessage={t('organization.units.archiveMessage')}
        onChange={setArchived}
      />
    </EqualColumns>
  );
}

function UnitSummary({ unit }: { unit: UnitRecord }): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const canOpenLedger = usePermission('accounting:write');
  const canInvite = usePermission('members:write') && !unit.isArchived;
  return (
    <>
      <SummaryPanel
        label={t('common.unit')}
        title={unit.label}
        subtitle={joinDetails(
          t('organization.memberCount', { count: unit.memberCount }),
          unit.ownershipShare && t('organization.units.shareValue', { share: unit.ownershipShare }),
        )}
        status={
          unit.isArchived ? { label: t('organization.archive.status'), tone: 'gold' } : undefined
        }
      />
      {canOpenLedger && (
        <ListCard
          icon="wallet-outline"
          tone="gold"
          title={t('organization.units.ledger')}
          subtitle={t('organization.units.ledgerHint')}
          onPress={() => navigate('UnitLedger', { unitId: unit.id })}
        />
      )}
      <SectionHeading
        title={t('organization.units.people')}
        action={
          canInvite
            ? {
                label: t('organization.units.invite'),
                onPress: () => navigate('InviteMember', { unitId: unit.id }),
              }
            : undefined
        }
      />
    </>
  );
}

export function UnitDetailScreen({ route }: ScreenProps<'UnitDetail'>): ReactElement {
  const { t } = useLocalization();
  const params = { id: route.params.unitId };
  const members = useUnitMembers({ params });
  const canEdit = usePermission('organization:write');
  const editSheet = useDisclosure();

  return (
    <LoadedScreen title={t('common.unit')} query={useUnit({ params })}>
      {unit => (
        <>
          <ListLayout
            title={unit.label}
            headerActions={[
              canEdit && {
                icon: 'pencil-outline',
                label: t('common.edit'),
                onPress: editSheet.open,
              },
            ]}
            query={members}
            header={<UnitSummary unit={unit} />}
            empty={{ icon: 'account-group-outline', message: t('organization.units.noMembers') }}
            renderItem={member => <UnitMemberCard member={member} />}
            footer={canEdit && <UnitActions unit={unit} />}
          />
          {editSheet.isOpen && <UnitSheet unit={unit} onClose={editSheet.close} />}
        </>
      )}
    </LoadedScreen>
  );
}
