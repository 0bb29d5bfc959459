import type { ReactElement } from 'react';
import { usePermission } from '@hooks/useMembership';
import { SosConsole } from './SosConsole';
import { SosSenderOverview } from './SosSenderOverview';

export function SosScreen(): ReactElement {
  return usePermission('sos:read') ? <SosConsole /> : <SosSenderOverview />;
}
