import type { Delivery, DeliveryStatus } from '@gatefold/contract';
import type { ListRowProps, Status } from '@components/common';
import { PhotoThumbnail } from '@components/photos';
import type { Localization } from '@i18n/createLocalization';
import type { Translate } from '@i18n/types';
import type { Tone } from '@theme/colors';
import { moduleIcons } from '@theme/icons';
import { joinDetails } from '@utils/text';

const STATUS_TONES: Record<DeliveryStatus, Tone> = {
  waiting: 'gold',
  collected: 'green',
  returned: 'navy',
};

export function describeDeliveryStatus({ status }: Delivery, t: Translate): Status {
  return { label: t(`deliveries.statuses.${status}`), tone: STATUS_TONES[status] };
}

export function describeDeliveryRow(
  {
    unitLabel,
    carrier,
    recipientName,
    storageLocation,
    loggedAt,
    status,
    photoIds: [photoId],
  }: Delivery,
  { formatDateTime }: Localization,
): ListRowProps {
  return {
    title: joinDetails(unitLabel, carrier),
    subtitle: joinDetails(recipientName, formatDateTime(loggedAt)),
    footnote: (status === 'waiting' && storageLocation) || undefined,
    icon: moduleIcons.deliveries,
    tone: STATUS_TONES[status],
    leading: photoId ? <PhotoThumbnail photoId={photoId} /> : undefined,
  };
}
