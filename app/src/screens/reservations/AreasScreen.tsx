import { useState, type ReactElement } from 'react';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useAreas } from '@services/reservations.service';
import { AreaCard } from './AreaCard';

export function AreasScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { organization } = useMembership();
  const [isArchived, setIsArchived] = useState(false);
  const areas = useAreas({ query: { isArchived } });
  const options = [
    { value: false, label: t('reservations.activeAreas') },
    { value: true, label: t('reservations.archivedAreas') },
  ];

  return (
    <ListLayout
      title={t('reservations.areas')}
      subtitle={organization.name}
      query={areas}
      header={<FilterOptionGroup options={options} value={isArchived} onChange={setIsArchived} />}
      empty={{
        icon: 'calendar-clock',
        message: t(isArchived ? 'reservations.noArchivedAreas' : 'reservations.emptyViews.areas'),
      }}
      createAction={
        !isArchived && { label: t('reservations.newArea'), onPress: () => navigate('AreaForm') }
      }
      renderItem={area => <AreaCard area={area} targetScreen="AreaDetail" />}
    />
  );
}
