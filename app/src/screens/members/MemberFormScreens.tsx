import {
  inviteMemberSchema,
  type Member,
  type RouteInput,
  type UnitRelation,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Notice } from '@components/common';
import { SelectField, TextField } from '@components/inputs';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSchemaForm, type SchemaForm } from '@hooks/useSchemaForm';
import { useInviteMember, useMember, useUpdateMember } from '@services/members.service';
import { showToast } from '@utils/showToast';
import { LocationAssignmentsField, UnitAssignmentsField } from './AssignmentFields';
import { ImportSuggestion } from './import/ImportSuggestion';
import { getMemberName, hasUnitRelations } from './memberAppearance';
import { useRoleOptions } from './useRoleOptions';

type MemberFieldsProps = { form: SchemaForm<RouteInput<'inviteMember'>['body']> };

function ContactFields({ form }: MemberFieldsProps): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <TextField
        label={t('identity.fullName')}
        kind="name"
        icon="account-outline"
        isOptional
        {...form.bindField('fullName')}
      />
      <TextField
        label={t('identity.email')}
        hint={t('members.invitation.emailHint')}
        kind="email"
        icon="email-outline"
        isOptional
        {...form.bindField('email')}
      />
      <TextField
        label={t('members.phone')}
        kind="phone"
        icon="phone-outline"
        isOptional
        {...form.bindField('phone')}
      />
    </>
  );
}

function AccessFields({ form }: MemberFieldsProps): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const canCreateRole = usePermission('organization:admin');
  const hasRelations = hasUnitRelations(useMembership().organization);
  const roleOptions = useRoleOptions().filter(option => option.isGrantable);
  const lacksCustomRoles = roleOptions.length > 0 && roleOptions.every(option => option.key);
  const getDefaultRelation = (roleId: string): UnitRelation =>
    roleOptions.find(option => option.value === roleId)?.key === 'owner' ? 'owner' : 'tenant';

  /** Units take the default relation of the first role, and of every role where relations are hidden. */
  function selectRole(roleId: string): void {
    const { roleId: previousRoleId, units } = form.values;
    form.setValue('roleId', roleId);
    if (previousRoleId && hasRelations) return;
    const relation = getDefaultRelation(roleId);
    form.setValue(
      'units',
      units?.map(unit =>
        !hasRelations || unit.relation === 'tenant' ? { ...unit, relation } : unit,
      ),
    );
  }

  return (
    <>
      <SelectField
        label={t('members.role')}
        icon="shield-account-outline"
        options={roleOptions}
        {...form.bindField('roleId')}
        onChange={selectRole}
      />
      {canCreateRole && !form.values.roleId && lacksCustomRoles && (
        <Notice
          message={t('members.invitation.roleHint')}
          action={{ label: t('organization.roles.new'), onPress: () => navigate('RoleForm') }}
        />
      )}
      <UnitAssignmentsField
        defaultRelation={getDefaultRelation(form.values.roleId)}
        {...form.bindField('units')}
      />
      <LocationAssignmentsField {...form.bindField('locationIds')} />
    </>
  );
}

export function InviteMemberScreen({ route }: ScreenProps<'InviteMember'>): ReactElement {
  const { t } = useLocalization();
  const { replace } = useAppNavigation();
  const inviteMember = useInviteMember();
  const unitId = route.params?.unitId;
  const form = useSchemaForm({
    schema: inviteMemberSchema,
    defaultValues: {
      fullName: '',
      email: '',
      phone: '',
      roleId: '',
      units: unitId ? [{ unitId, relation: 'tenant' }] : [],
      locationIds: [],
    },
    async onSubmit(values, id) {
      const { email } = await inviteMember({ body: { ...values, id } });
      showToast(t(email ? 'members.invitation.sent' : 'members.invitation.created'));
      replace('MemberDetail', { memberId: id });
    },
  });

  return (
    <FormLayout
      title={t('members.invitation.title')}
      form={form}
      submitLabel={t(form.values.email ? 'members.invitation.send' : 'members.invitation.create')}
    >
      <ImportSuggestion />
      <ContactFields form={form} />
      <AccessFields form={form} />
    </FormLayout>
  );
}

function MemberEditForm({ member }: { member: Member }): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const updateMember = useUpdateMember();
  const { id, fullName, email, phone, units, joinNote } = member;
  const isInvited = member.status === 'invited';
  const isPending = member.status === 'pending';
  const name = getMemberName(member, t);
  const form = useSchemaForm({
    schema: inviteMemberSchema,
    defaultValues: {
      ...(isInvited && { fullName, email, phone }),
      roleId: member.roleId ?? '',
      units,
      locationIds: member.locations.map(location => location.locationId),
    },
    async onSubmit({ roleId, units, locationIds, ...contact }) {
      await updateMember({
        params: { id },
        body: {
          roleId,
          units,
          locationIds,
          ...(isInvited && contact),
          ...(isPending && { status: 'active' }),
        },
      });
      showToast(isPending ? t('members.activated', { name }) : t('common.saved'));
      goBack();
    },
  });

  return (
    <FormLayout
      title={t(isPending ? 'members.approveTitle' : 'members.editTitle')}
      subtitle={name}
      form={form}
      submitLabel={isPending ? t('members.approve') : undefined}
    >
      {joinNote ? <Notice icon="message-text-outline" message={joinNote} /> : null}
      {isInvited && (
        <>
          <Notice message={t('members.invitation.editHint')} />
          <ContactFields form={form} />
        </>
      )}
      <AccessFields form={form} />
    </FormLayout>
  );
}

export function MemberEditScreen({ route }: ScreenProps<'MemberEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('members.editTitle')}
      id={route.params.memberId}
      useRecord={useMember}
    >
      {member => member && <MemberEditForm member={member} />}
    </RecordFormLoader>
  );
}
