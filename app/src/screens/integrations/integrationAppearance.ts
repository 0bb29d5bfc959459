import type { Integration } from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Translate } from '@i18n/types';
import type { IconName } from '@theme/icons';

export const INTEGRATION_TYPES = [
  'card_reader',
  'plate_camera',
  'qr_reader',
  'sensor',
  'other',
] as const;

const TYPE_ICONS: Record<(typeof INTEGRATION_TYPES)[number], IconName> = {
  card_reader: 'credit-card-wireless-outline',
  plate_camera: 'cctv',
  qr_reader: 'qrcode-scan',
  sensor: 'motion-sensor',
  other: 'connection',
};

/** A type that an outside client named is shown as written. */
export function describeIntegrationType(
  type: string,
  t: Translate,
): { label: string; icon: IconName } {
  const knownType = INTEGRATION_TYPES.find(candidate => candidate === type);
  return {
    label: knownType ? t(`integrations.types.${knownType}`) : type,
    icon: TYPE_ICONS[knownType ?? 'other'],
  };
}

export function describeIntegrationStatus(
  { status, lastSeenAt }: Integration,
  t: Translate,
): Status {
  if (status === 'revoked') return { label: t('integrations.statuses.revoked'), tone: 'red' };
  return lastSeenAt
    ? { label: t('integrations.statuses.active'), tone: 'green' }
    : { label: t('integrations.statuses.unused'), tone: 'gold' };
}
