import type { Pass, PassStatus, PassType } from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Translate } from '@i18n/types';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';

export const PASS_TYPE_ICONS: Record<PassType, IconName> = {
  guest: 'account-outline',
  vendor: 'broom',
  delivery: 'moped-outline',
};

const STATUS_TONES: Record<PassStatus, Tone> = {
  active: 'green',
  used: 'navy',
  expired: 'gold',
  revoked: 'red',
};

export function describePassStatus({ status }: Pass, t: Translate): Status {
  return { label: t(`visitors.statuses.${status}`), tone: STATUS_TONES[status] };
}
