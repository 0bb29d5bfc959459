import type { Credential, CredentialKind } from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Translate } from '@i18n/types';
import type { IconName } from '@theme/icons';

export const CREDENTIAL_ICONS: Record<CredentialKind, IconName> = {
  card: 'credit-card-wireless-outline',
  plate: 'car-outline',
};

export function describeCredentialStatus(
  { status, validTo, isMemberActive }: Credential,
  t: Translate,
): Status {
  if (status !== 'active') return { label: t(`access.statuses.${status}`), tone: 'red' };
  if (!isMemberActive) return { label: t('access.statuses.suspended'), tone: 'gold' };
  if (validTo && Date.parse(validTo) < Date.now())
    return { label: t('access.statuses.expired'), tone: 'gold' };
  return { label: t('access.statuses.active'), tone: 'green' };
}
