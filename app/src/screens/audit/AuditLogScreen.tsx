import {
  AUDIT_ACTIONS,
  PERMISSION_KEYS,
  type AuditEvent,
  type PermissionKey,
} from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ListCard } from '@components/common';
import { DateField, FilterOptionGroup, MemberField } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { FilterSheet } from '@components/modals';
import { useFilterSheet } from '@hooks/useFilterSheet';
import { useLocalization } from '@hooks/useLocalization';
import { useAuditEvents } from '@services/audit.service';
import { moduleIcons } from '@theme/icons';
import { joinDetails } from '@utils/text';

const findModuleKey = (action: string): PermissionKey | undefined =>
  PERMISSION_KEYS.find(key => key === action.split('.')[0]);

const AUDITED_KEYS = PERMISSION_KEYS.filter(key =>
  AUDIT_ACTIONS.some(action => action.startsWith(`${key}.`)),
);

function AuditEventCard({ event }: { event: AuditEvent }): ReactElement {
  const { t, translateServerMessage, formatTime } = useLocalization();
  const moduleKey = findModuleKey(event.action);
  const toggledKey = findModuleKey(String(event.params.moduleKey));
  const description = translateServerMessage(event.action.replace('.', '.audit.'), {
    subject: event.subjectName ?? t('common.formerMember'),
    ...(toggledKey && { module: t(`home.modules.${toggledKey}`) }),
    ...event.params,
  });
  const actorName =
    event.actorName ?? t(event.actorMemberId ? 'common.formerMember' : 'audit.automatic');
  return (
    <ListCard
      icon={moduleKey ? moduleIcons[moduleKey] : 'account-outline'}
      title={description ?? t('audit.unknownAction')}
      subtitle={joinDetails(actorName, formatTime(event.createdAt))}
    />
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useLocalization();
  const [module, setModule] = useState<PermissionKey>();
  const filters = useFilterSheet<'actorMemberId' | 'fromDate' | 'toDate'>();
  const events = useAuditEvents({ query: { ...filters.values, module } });
  const moduleOptions = [
    { value: undefined, label: t('common.all') },
    ...AUDITED_KEYS.map(value => ({ value, label: t(`home.modules.${value}`) })),
  ];

  return (
    <>
      <ListLayout
        title={t('organization.auditLog.title')}
        subtitle={t('organization.auditLog.hint')}
        headerActions={[filters.headerAction]}
        query={events}
        isFiltered={module !== undefined || filters.isActive}
        header={<FilterOptionGroup options={moduleOptions} value={module} onChange={setModule} />}
        empty={{ icon: 'history', message: t('audit.empty') }}
        getInstant={event => event.createdAt}
        renderItem={event => <AuditEventCard event={event} />}
      />
      {filters.isOpen && (
        <FilterSheet onClose={filters.close}>
          <MemberField
            label={t('audit.actor')}
            placeholder={t('audit.anyone')}
            {...filters.bindField('actorMemberId')}
          />
          <DateField label={t('common.from')} {...filters.bindField('fromDate')} />
          <DateField label={t('common.until')} {...filters.bindField('toDate')} />
        </FilterSheet>
      )}
    </>
  );
}
