import type { Area } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { AREA_ICONS, summarizeArea } from './reservationAppearance';

type AreaCardProps = { area: Area; targetScreen: 'AreaCalendar' | 'AreaDetail' };

export function AreaCard({ area, targetScreen }: AreaCardProps): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const summary = summarizeArea(area, t);
  return (
    <ListCard
      icon={AREA_ICONS[area.kind]}
      tone={area.isArchived ? 'navy' : 'gold'}
      title={area.name}
      subtitle={area.needsApproval ? `${summary}\n${t('reservations.needsApproval')}` : summary}
      onPress={() => navigate(targetScreen, { areaId: area.id })}
    />
  );
}
