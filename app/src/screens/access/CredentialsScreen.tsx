import { CREDENTIAL_STATUSES, type CredentialStatus } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useCredentials } from '@services/access.service';
import { moduleIcons } from '@theme/icons';
import { joinDetails } from '@utils/text';
import { CREDENTIAL_ICONS, describeCredentialStatus } from './credentialAppearance';

export function CredentialsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const isAdmin = usePermission('access:admin');
  const [status, setStatus] = useState<CredentialStatus>();
  const search = useSearch();
  const credentials = useCredentials({ query: { status, search: search.term } });
  const statusOptions = [
    { value: undefined, label: t('access.filters.all') },
    ...CREDENTIAL_STATUSES.map(value => ({ value, label: t(`access.filters.${value}`) })),
  ];

  return (
    <ListLayout
      title={t('home.modules.access')}
      subtitle={t(isAdmin ? 'access.allCredentials' : 'access.ownCredentials')}
      query={credentials}
      isFiltered={status !== undefined}
      search={isAdmin ? search : undefined}
      header={
        isAdmin && (
          <>
            <ListCard
              icon="door"
              tone="gold"
              title={t('access.accessPoints')}
              subtitle={t('access.accessPointsHint')}
              onPress={() => navigate('AccessPoints')}
            />
            <FilterOptionGroup options={statusOptions} value={status} onChange={setStatus} />
          </>
        )
      }
      empty={{ icon: moduleIcons.access, message: t(isAdmin ? 'access.empty' : 'access.emptyOwn') }}
      createAction={
        isAdmin && { label: t('access.newCredential'), onPress: () => navigate('CredentialForm') }
      }
      renderItem={credential => (
        <ListCard
          icon={CREDENTIAL_ICONS[credential.kind]}
          title={credential.value}
          subtitle={joinDetails(
            isAdmin && credential.holderName,
            credential.label ?? t(`access.kinds.${credential.kind}`),
          )}
          status={describeCredentialStatus(credential, t)}
          onPress={() => navigate('CredentialDetail', { credentialId: credential.id })}
        />
      )}
    />
  );
}
