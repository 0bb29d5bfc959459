import { useState, type ReactElement } from 'react';
import { ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useAssemblies } from '@services/assemblies.service';
import { joinDetails } from '@utils/text';
import { describeAssemblyStatus } from './assemblyAppearance';

const STATUS_ICONS = {
  scheduled: 'calendar-outline',
  open: 'vote-outline',
  closed: 'file-document-check-outline',
} as const;

export function AssembliesScreen(): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const canSchedule = usePermission('assemblies:write');
  const [isClosed, setIsClosed] = useState(false);
  const search = useSearch();
  const filterOptions = [
    { value: false, label: t('assemblies.upcoming') },
    { value: true, label: t('assemblies.past') },
  ];

  return (
    <ListLayout
      title={t('home.modules.assemblies')}
      subtitle={useMembership().organization.name}
      query={useAssemblies({ query: { isClosed, search: search.term } })}
      search={search}
      header={<FilterOptionGroup options={filterOptions} value={isClosed} onChange={setIsClosed} />}
      empty={{
        icon: 'vote-outline',
        message: t(isClosed ? 'assemblies.emptyPast' : 'assemblies.empty'),
      }}
      createAction={
        canSchedule && { label: t('assemblies.new'), onPress: () => navigate('AssemblyForm') }
      }
      renderItem={assembly => (
        <ListCard
          icon={STATUS_ICONS[assembly.status]}
          title={assembly.title}
          subtitle={joinDetails(formatDateTime(assembly.scheduledAt), assembly.venue)}
          status={describeAssemblyStatus(assembly, t)}
          edgeTone={assembly.status === 'open' ? 'gold' : undefined}
          onPress={() => navigate('AssemblyDetail', { assemblyId: assembly.id })}
        />
      )}
    />
  );
}
