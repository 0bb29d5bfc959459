import { formatCode, PASS_STATUSES, type PassStatus } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { describeMembership, useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { usePasses } from '@services/visitors.service';
import { joinDetails } from '@utils/text';
import { describePassStatus, PASS_TYPE_ICONS } from './passAppearance';

export function PassesScreen(): ReactElement {
  const { t, formatTimeRange } = useLocalization();
  const { navigate } = useAppNavigation();
  const membership = useMembership();
  const canCreate = usePermission('visitors:write');
  const [status, setStatus] = useState<PassStatus | undefined>('active');
  const search = useSearch();
  const passes = usePasses({ query: { status, search: search.term } });
  const statusOptions = [
    ...PASS_STATUSES.map(value => ({ value, label: t(`visitors.statuses.${value}`) })),
    { value: undefined, label: t('common.all') },
  ];

  return (
    <ListLayout
      title={t('home.modules.visitors')}
      subtitle={describeMembership(membership)}
      query={passes}
      search={search}
      header={<FilterOptionGroup options={statusOptions} value={status} onChange={setStatus} />}
      empty={{ icon: 'ticket-account', message: t('visitors.empty') }}
      createAction={
        canCreate && { label: t('visitors.newPass'), onPress: () => navigate('PassForm') }
      }
      renderItem={pass => (
        <ListCard
          icon={PASS_TYPE_ICONS[pass.type]}
          title={pass.visitorName}
          subtitle={joinDetails(
            formatTimeRange(pass.validFrom, pass.validTo),
            formatCode(pass.code),
          )}
          status={describePassStatus(pass, t)}
          edgeTone={pass.status === 'active' ? 'gold' : undefined}
          onPress={() => navigate('PassDetail', { passId: pass.id })}
        />
      )}
    />
  );
}
