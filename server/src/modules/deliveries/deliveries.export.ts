import type { DeliveryRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { iteratePages } from '../../database/paginate';
import { createCsvResponse } from '../../http/csv';
import { formatLocalDateTime } from '../../utils/calendar';
import { recordAuditEvent } from '../audit/audit.service';
import type { FileResponse, RequestQuery } from '../serverModule';
import { listDeliveriesWithoutPhotos } from './deliveryQueries.repository';

export async function exportDeliveries(
  context: MemberContext,
  filter: RequestQuery<'exportDeliveries'>,
): Promise<FileResponse> {
  const formatInstant = (instant: Date | null): string | null =>
    instant && formatLocalDateTime(instant, context.timeZone);

  await recordAuditEvent(context, { action: 'deliveries.exported' });
  return createCsvResponse<Omit<DeliveryRecord, 'photoIds'>>(
    'deliveries.csv',
    [
      { header: 'logged_at', getValue: row => formatInstant(row.loggedAt) },
      { header: 'unit', getValue: row => row.unitLabel },
      { header: 'carrier', getValue: row => row.carrier },
      { header: 'recipient', getValue: row => row.recipientName },
      { header: 'status', getValue: row => row.status },
      { header: 'logged_by', getValue: row => row.loggedByName },
      { header: 'closed_at', getValue: row => formatInstant(row.collectedAt ?? row.returnedAt) },
      { header: 'closed_by', getValue: row => row.closedByName },
      { header: 'collected_by', getValue: row => row.collectedByName },
    ],
    iteratePages(page => listDeliveriesWithoutPhotos(context, { ...filter, ...page })),
  );
}
