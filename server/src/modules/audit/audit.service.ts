import type { AuditAction, MessageParams } from '@gatefold/contract';
import type { OrganizationContext } from '../../context';
import { insertRows } from '../../database/queries';
import { createId } from '../../utils/ids';

type AuditEventInput = {
  action: AuditAction;
  recordId?: string;
  /** The member whom the change concerns. Their current name is the `{{subject}}` of the text. */
  subjectMemberId?: string;
  /** Values for the translated text. They are kept for good, so they hold no personal data. */
  params?: MessageParams;
};

/** Call it in the transaction of the change. */
export function recordAuditEvent(
  context: OrganizationContext & { member?: { id: string } },
  ...events: AuditEventInput[]
): Promise<void> {
  const { database, organizationId, clock, member } = context;
  return insertRows(
    database,
    'auditEvents',
    events.map(event => ({
      ...event,
      id: createId(),
      organizationId,
      module: event.action.slice(0, event.action.indexOf('.')),
      actorMemberId: member?.id,
      params: JSON.stringify(event.params ?? {}),
      createdAt: clock.now(),
    })),
  );
}
