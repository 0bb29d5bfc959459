import type { AnnouncementCategory } from '@gatefold/contract';
import type { IconName } from '@theme/icons';

export const CATEGORY_ICONS: Record<AnnouncementCategory, IconName> = {
  general: 'bullhorn-outline',
  maintenance: 'wrench-outline',
  security: 'shield-outline',
  event: 'party-popper',
  assembly: 'vote-outline',
  payments: 'wallet-outline',
};
