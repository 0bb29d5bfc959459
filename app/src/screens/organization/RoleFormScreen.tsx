import {
  createRoleSchema,
  holdsPermissions,
  isResponderRole,
  type Role,
  type RolePermissions,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Notice, SectionHeading } from '@components/common';
import { ChoiceField, TextField } from '@components/inputs';
import { FormLayout, RecordFormLoader, ScreenLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { getMemberAccess, useMembership } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import {
  useCreateRole,
  useDeleteRole,
  useRole,
  useUpdateRole,
} from '@services/organization.service';
import { showToast } from '@utils/showToast';
import { DeleteButton } from './DeleteButton';
import { PermissionMatrix } from './PermissionMatrix';

const ROLE_TEMPLATES = [
  { key: 'accountant', permissions: { accounting: 'admin', announcements: 'read' } },
  { key: 'vendorContact', permissions: { maintenance: 'write' } },
  { key: 'frontDesk', permissions: { gate: 'write', deliveries: 'write', announcements: 'read' } },
] as const;

/** Returns a function that tells whether the member holds every level of `permissions`. */
function useGrantCheck(): (permissions: RolePermissions) => boolean {
  const access = getMemberAccess(useMembership());
  return permissions => holdsPermissions(access.permissions, permissions);
}

function RoleForm({ role }: { role?: Role }): ReactElement {
  const { t, formatRoleName } = useLocalization();
  const { navigate, goBack } = useAppNavigation();
  const canGrant = useGrantCheck();
  const createRole = useCreateRole();
  const updateRole = useUpdateRole();
  const deleteRole = useDeleteRole();
  const isResponder = role !== undefined && isResponderRole(role);
  const form = useSchemaForm({
    schema: createRoleSchema,
    defaultValues: { name: role?.name ?? '', permissions: role?.permissions ?? {} },
    async onSubmit(body, id) {
      await (role
        ? updateRole({ params: { id: role.id }, body })
        : createRole({ body: { ...body, id } }));
      showToast(t('common.saved'));
      goBack();
    },
  });
  const templateOptions = ROLE_TEMPLATES.filter(template => canGrant(template.permissions)).map(
    template => ({
      value: template,
      label: t(`organization.roles.templates.${template.key}`),
    }),
  );

  return (
    <FormLayout title={role ? formatRoleName(role) : t('organization.roles.new')} form={form}>
      {!role?.key && <TextField label={t('organization.name')} {...form.bindField('name')} />}
      {!role && templateOptions.length > 0 && (
        <ChoiceField
          label={t('organization.roles.template')}
          options={templateOptions}
          value={templateOptions.find(option => option.label === form.values.name)?.value}
          onChange={({ key, permissions }) => {
            form.setValue('name', t(`organization.roles.templates.${key}`));
            form.setValue('permissions', permissions);
          }}
        />
      )}
      <SectionHeading title={t('organization.roles.permissions')} />
      <Notice
        message={t(
          isResponder
            ? 'organization.errors.sos_permission_required'
            : 'organization.roles.levelsHint',
        )}
      />
      <PermissionMatrix
        value={form.values.permissions}
        minimum={isResponder ? { sos: 'write' } : undefined}
        onChange={permissions => form.setValue('permissions', permissions)}
      />
      {role?.key === null && (
        <DeleteButton
          name={role.name}
          onDelete={() => deleteRole({ params: { id: role.id } }).then(goBack)}
          nextStep={{
            label: t('organization.roles.openMembers'),
            onPress: () => navigate('Members', { roleId: role.id }),
          }}
        />
      )}
    </FormLayout>
  );
}

export function RoleFormScreen(): ReactElement {
  return <RoleForm />;
}

export function RoleEditScreen({ route }: ScreenProps<'RoleEdit'>): ReactElement {
  const { t, formatRoleName } = useLocalization();
  const canGrant = useGrantCheck();

  function renderRole(role: Role | undefined): ReactElement {
    if (!role) return <RoleForm />;
    const isAdministrator = role.key === 'administrator';
    if (!isAdministrator && canGrant(role.permissions)) return <RoleForm role={role} />;
    return (
      <ScreenLayout title={formatRoleName(role)}>
        <Notice
          icon="lock-outline"
          message={t(
            `organization.roles.${isAdministrator ? 'administratorLocked' : 'aboveOwnRole'}`,
          )}
        />
        <PermissionMatrix value={role.permissions} />
      </ScreenLayout>
    );
  }

  return (
    <RecordFormLoader
      title={t('organization.roles.title')}
      id={route.params.roleId}
      useRecord={useRole}
    >
      {renderRole}
    </RecordFormLoader>
  );
}
