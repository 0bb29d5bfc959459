import { formatCode, PASS_STATUSES, type Pass, type PassStatus } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { describeMembership, useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useHomeSummary } from '@services/home.service';
import { usePassCounts, usePasses } from '@services/visitors.service';
import { moduleIcons } from '@theme/icons';
import { joinDetails } from '@utils/text';
import { IncomingRequests } from './IncomingRequests';
import { describePassStatus, formatPassValidity, PASS_TYPE_ICONS } from './passAppearance';

function PassCard({ pass }: { pass: Pass }): ReactElement {
  const localization = useLocalization();
  const { navigate } = useAppNavigation();
  const isOwnPass = useMembership().id === pass.hostMemberId;
  const activeTone = pass.status === 'active' ? 'gold' : undefined;
  return (
    <ListCard
      icon={PASS_TYPE_ICONS[pass.type]}
      tone={pass.type === 'vendor' ? 'gold' : 'navy'}
      title={pass.visitorName}
      subtitle={joinDetails(
        !isOwnPass && (pass.unitLabel ?? pass.hostName),
        formatPassValidity(pass, localization),
      )}
      footnote={formatCode(pass.code)}
      status={describePassStatus(pass, localization.t)}
      edgeTone={pass.isOnSite ? 'navy' : activeTone}
      onPress={() => navigate('PassDetail', { passId: pass.id })}
    />
  );
}

export function PassesScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const membership = useMembership();
  const canCreate = usePermission('visitors:write');
  const canOpenGate = usePermission('gate:read');
  const [status, setStatus] = useState<PassStatus | undefined>('active');
  const search = useSearch();
  const passes = usePasses({ query: { status, search: search.term } });
  const counts = usePassCounts().data;
  const summary = useHomeSummary().data;
  const statusOptions = [
    ...PASS_STATUSES.map(value => ({
      value,
      label: t(`visitors.filters.${value}`),
      count: counts?.[value],
    })),
    { value: undefined, label: t('common.all') },
  ];

  return (
    <ListLayout
      title={t('home.modules.visitors')}
      subtitle={describeMembership(membership)}
      headerActions={[
        canOpenGate && {
          icon: moduleIcons.gate,
          label: t('home.modules.gate'),
          onPress: () => navigate('Gate'),
        },
      ]}
      query={passes}
      isFiltered={status !== undefined && status !== 'active'}
      search={search}
      header={
        <>
          <IncomingRequests summary={summary} />
          <FilterOptionGroup options={statusOptions} value={status} onChange={setStatus} />
        </>
      }
      empty={{ icon: 'ticket-account', message: t('visitors.empty') }}
      createAction={
        canCreate && { label: t('visitors.newPass'), onPress: () => navigate('PassForm') }
      }
      renderItem={pass => <PassCard pass={pass} />}
    />
  );
}
