import { ticketAssignmentSchema, type MaintenanceTicket } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ChoiceField, LookupField, MemberField, TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useAssignMaintenanceTicket } from '@services/maintenance.service';
import { useVendors } from '@services/vendors.service';
import { moduleIcons } from '@theme/icons';
import { showToast } from '@utils/showToast';
import { listPriorityOptions } from './ticketAppearance';

const ASSIGNEE_KINDS = ['employee', 'vendor', 'member'] as const;
type AssigneeKind = (typeof ASSIGNEE_KINDS)[number];

export function AssignmentSheet({
  ticket,
  onClose,
}: {
  ticket: MaintenanceTicket;
  onClose(): void;
}): ReactElement {
  const { id, assigneeMemberId, vendorId, priority } = ticket;
  const { t } = useLocalization();
  const assignTicket = useAssignMaintenanceTicket();
  const canListVendors = usePermission('vendors:read');
  const [kind, setKind] = useState<AssigneeKind>(
    vendorId && canListVendors ? 'vendor' : 'employee',
  );
  const form = useSchemaForm({
    schema: ticketAssignmentSchema,
    defaultValues: {
      assigneeMemberId,
      vendorId: canListVendors ? vendorId : null,
      priority,
      comment: '',
    },
    async onSubmit(body) {
      await assignTicket({ params: { id }, body });
      showToast(t('common.saved'));
      onClose();
    },
  });
  const memberBinding = form.bindField('assigneeMemberId');
  const label = t(`maintenance.assigneeKinds.${kind}`);
  const kindOptions = ASSIGNEE_KINDS.filter(value => value !== 'vendor' || canListVendors).map(
    value => ({ value, label: t(`maintenance.assigneeKinds.${value}`) }),
  );

  function changeKind(newKind: AssigneeKind): void {
    setKind(newKind);
    form.setValue(newKind === 'vendor' ? 'assigneeMemberId' : 'vendorId', null);
  }

  return (
    <FormSheet
      title={t('maintenance.assignTitle')}
      form={form}
      submitLabel={t('maintenance.assign')}
      onClose={onClose}
    >
      <ChoiceField
        label={t('maintenance.assignTo')}
        options={kindOptions}
        value={kind}
        onChange={changeKind}
      />
      {kind === 'vendor' ? (
        <LookupField
          label={label}
          icon={moduleIcons.vendors}
          useOptions={useVendors}
          filter={{}}
          describeItem={vendor => ({
            value: vendor.id,
            label: vendor.name,
            description: vendor.serviceType,
          })}
          {...form.bindField('vendorId')}
          error={memberBinding.error}
        />
      ) : (
        <MemberField
          label={label}
          // Employees are the members whose role may check in, whether or not that module is enabled.
          permission={kind === 'employee' ? 'attendance:write' : 'maintenance:write'}
          placeholder={(memberBinding.value && ticket.assigneeName) ?? undefined}
          {...memberBinding}
        />
      )}
      <ChoiceField
        label={t('maintenance.priority')}
        options={listPriorityOptions(t)}
        {...form.bindField('priority')}
      />
      <TextField
        label={t('maintenance.timeline.comment')}
        kind="multiline"
        isOptional
        {...form.bindField('comment')}
      />
    </FormSheet>
  );
}
