import type { PermissionKey } from '@gatefold/contract';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;

export const moduleIcons: Record<PermissionKey, IconName> = {
  organization: 'domain',
  members: 'account-group-outline',
  sos: 'alarm-light-outline',
  visitors: 'ticket-account',
  gate: 'boom-gate-outline',
  deliveries: 'package-variant-closed',
  reservations: 'calendar-clock',
  maintenance: 'wrench-outline',
  assemblies: 'vote-outline',
  accounting: 'wallet-outline',
  announcements: 'bullhorn-outline',
  messages: 'message-text-outline',
  access: 'card-account-details-outline',
  vendors: 'storefront-outline',
  rounds: 'map-marker-path',
  incidents: 'alert-octagon-outline',
  attendance: 'clock-check-outline',
  integrations: 'connection',
};
