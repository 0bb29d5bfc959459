import type { ReactElement } from 'react';
import { usePermission } from '@hooks/useMembership';
import { GuardRoundsScreen } from './GuardRoundsScreen';
import { RoundRunsScreen } from './RoundRunsScreen';
import { SupervisionScreen } from './SupervisionScreen';

export function RoundsScreen(): ReactElement {
  const canSupervise = usePermission('rounds:admin');
  const canWalk = usePermission('rounds:write');
  if (canSupervise) return <SupervisionScreen />;
  return canWalk ? <GuardRoundsScreen /> : <RoundRunsScreen route={{ params: undefined }} />;
}
