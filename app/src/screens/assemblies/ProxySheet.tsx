import { PROXY_SEARCH_MINIMUM_LENGTH, type RepresentedUnit } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Avatar, ListCard, Notice, QueryStateView } from '@components/common';
import { SearchField } from '@components/inputs';
import { BottomSheet } from '@components/modals';
import { useAction } from '@hooks/useAction';
import { useLocalization } from '@hooks/useLocalization';
import { useSearch } from '@hooks/useSearch';
import { useProxyCandidates, useSetProxy } from '@services/assemblies.service';

const CANDIDATE_LIMIT = 10;

type ProxySheetProps = { assemblyId: string; unit: RepresentedUnit; onClose(): void };

export function ProxySheet({ assemblyId, unit, onClose }: ProxySheetProps): ReactElement {
  const { t } = useLocalization();
  const search = useSearch();
  const isSearching = search.term.length >= PROXY_SEARCH_MINIMUM_LENGTH;
  const candidates = useProxyCandidates(
    { query: { search: search.term, limit: CANDIDATE_LIMIT } },
    { enabled: isSearching, keepPreviousData: true },
  );
  const setProxy = useSetProxy();
  const save = useAction(
    (memberId: string | null) =>
      setProxy({ params: { id: assemblyId, unitId: unit.unitId }, body: { memberId } }).finally(
        onClose,
      ),
    t('common.saved'),
  );

  return (
    <BottomSheet title={t('assemblies.proxy.title', { label: unit.label })} onClose={onClose}>
      {unit.proxyName ? (
        <Notice
          icon="account-switch-outline"
          message={t('assemblies.proxy.given', { name: unit.proxyName })}
          action={{ label: t('common.remove'), onPress: () => void save.run(null) }}
        />
      ) : (
        <AppText tone="secondary">{t('assemblies.proxy.explanation')}</AppText>
      )}
      <SearchField search={search} placeholder={t('assemblies.proxy.search')} />
      {isSearching && (
        <QueryStateView query={candidates}>
          {members =>
            members.length === 0 ? (
              <AppText tone="secondary">{t('common.noMatches')}</AppText>
            ) : (
              members.map(({ id, fullName, unitLabels }) => (
                <ListCard
                  key={id}
                  leading={<Avatar name={fullName} />}
                  title={fullName}
                  subtitle={unitLabels.join(', ')}
                  onPress={() => void save.run(id)}
                />
              ))
            )
          }
        </QueryStateView>
      )}
    </BottomSheet>
  );
}
