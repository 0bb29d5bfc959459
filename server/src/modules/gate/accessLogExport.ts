import type { AccessEventFilter, AccessEventRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { iteratePages } from '../../database/paginate';
import { createCsvResponse, type CsvColumn } from '../../http/csv';
import { formatLocalDateTime } from '../../utils/calendar';
import type { FileResponse } from '../serverModule';
import { listAccessEvents } from './accessEvents.repository';

const FIELDS_BY_HEADER = {
  direction: 'direction',
  result: 'result',
  reason: 'reason',
  kind: 'kind',
  visitor: 'visitorName',
  code: 'code',
  plate: 'plate',
  member: 'memberName',
  unit: 'unitLabel',
  guard: 'guardName',
  uploaded_by: 'uploaderName',
  access_point: 'accessPointName',
  device: 'integrationName',
  conflict: 'conflictReason',
  note: 'note',
} as const;

export function exportAccessEvents(
  context: MemberContext,
  filter: AccessEventFilter,
): FileResponse {
  const columns: CsvColumn<AccessEventRecord>[] = [
    { header: 'time', getValue: event => formatLocalDateTime(event.at, context.timeZone) },
    ...Object.entries(FIELDS_BY_HEADER).map(([header, field]) => ({
      header,
      getValue: (event: AccessEventRecord) => event[field],
    })),
  ];
  return createCsvResponse(
    'access-log.csv',
    columns,
    iteratePages(page => listAccessEvents(context, { ...filter, ...page })),
  );
}
