import {
  AUDIT_ACTIONS,
  PERMISSION_KEYS,
  type AuditEvent,
  type PermissionKey,
} from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@components/buttons';
import { Column, ListCard, SectionHeading } from '@components/common';
import { DateField, FilterOptionGroup, MemberField } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { BottomSheet } from '@components/modals';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useAuditEvents } from '@services/audit.service';
import { moduleIcons } from '@theme/icons';
import { joinDetails } from '@utils/text';

type AuditFilter = { actorMemberId?: string; fromDate?: string; toDate?: string };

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
  const { t, formatDay, getLocalDate } = useLocalization();
  const [module, setModule] = useState<PermissionKey>();
  const [filter, setFilter] = useState<AuditFilter>({});
  const filterSheet = useDisclosure();
  const events = useAuditEvents({ query: { ...filter, module } });
  const moduleOptions = [
    { value: undefined, label: t('common.all') },
    ...AUDITED_KEYS.map(value => ({ value, label: t(`home.modules.${value}`) })),
  ];
  const bindFilter = (name: keyof AuditFilter) => ({
    value: filter[name],
    onChange: (value: string) => setFilter({ ...filter, [name]: value }),
    onClear: () => setFilter({ ...filter, [name]: undefined }),
  });

  function renderEvent(event: AuditEvent, index: number): ReactElement {
    const date = getLocalDate(event.createdAt);
    const previousEvent = events.data?.[index - 1];
    const isFirstOfDay = !previousEvent || getLocalDate(previousEvent.createdAt) !== date;
    return (
      <Column>
        {isFirstOfDay && <SectionHeading title={formatDay(date)} />}
        <AuditEventCard event={event} />
      </Column>
    );
  }

  return (
    <>
      <ListLayout
        title={t('organization.auditLog.title')}
        subtitle={t('organization.auditLog.hint')}
        headerActions={[
          {
            icon: 'filter-variant',
            label: t('common.filters'),
            badgeCount: Object.values(filter).filter(Boolean).length,
            onPress: filterSheet.open,
          },
        ]}
        query={events}
        header={<FilterOptionGroup options={moduleOptions} value={module} onChange={setModule} />}
        empty={{ icon: 'history', message: t('audit.empty') }}
        renderItem={renderEvent}
      />
      {filterSheet.isOpen && (
        <BottomSheet
          title={t('common.filters')}
          onClose={filterSheet.close}
          footer={<Button label={t('common.done')} onPress={filterSheet.close} />}
        >
          <MemberField
            label={t('audit.actor')}
            placeholder={t('audit.anyone')}
            {...bindFilter('actorMemberId')}
          />
          <DateField label={t('common.from')} {...bindFilter('fromDate')} />
          <DateField label={t('common.until')} {...bindFilter('toDate')} />
        </BottomSheet>
      )}
    </>
  );
}
