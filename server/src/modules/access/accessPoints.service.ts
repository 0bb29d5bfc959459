import type { AccessPoint } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { getErrorCode } from '../../utils/errors';
import { recordAuditEvent } from '../audit/audit.service';
import {
  deleteAccessPointRow,
  findAccessPoint,
  insertAccessPoint,
  updateAccessPointName,
} from './accessPoints.repository';

async function applyAccessPointChange(
  context: MemberContext,
  event: 'created' | 'renamed' | 'deleted',
  change: (context: MemberContext) => Promise<AccessPoint>,
): Promise<AccessPoint> {
  try {
    return await runInTransaction(context, async context => {
      const { id, name } = await change(context);
      await recordAuditEvent(context, {
        action: `access.point_${event}`,
        recordId: id,
        params: { name },
      });
      publishChange(context, { permissions: ['access:admin'] }, 'access', 'integrations');
      return { id, name };
    });
  } catch (error) {
    if (isDuplicateKeyError(error, 'access_points_name'))
      throw new ApiError('access_point_name_taken', 'name belongs to another access point', {
        path: 'name',
      });
    if (getErrorCode(error) === 'ER_ROW_IS_REFERENCED_2')
      throw new ApiError(
        'access_point_in_use',
        'A credential, integration or access event refers to the access point',
      );
    throw error;
  }
}

export function createAccessPoint(
  context: MemberContext,
  accessPoint: AccessPoint,
): Promise<AccessPoint> {
  return applyAccessPointChange(context, 'created', async context => {
    await insertAccessPoint(context, accessPoint);
    return accessPoint;
  });
}

export function renameAccessPoint(
  context: MemberContext,
  accessPoint: AccessPoint,
): Promise<AccessPoint> {
  return applyAccessPointChange(context, 'renamed', async context => {
    requireFound(await findAccessPoint(context, accessPoint.id), 'accessPoint');
    await updateAccessPointName(context, accessPoint);
    return accessPoint;
  });
}

export async function deleteAccessPoint(context: MemberContext, id: string): Promise<void> {
  await applyAccessPointChange(context, 'deleted', async context => {
    const accessPoint = requireFound(await findAccessPoint(context, id), 'accessPoint');
    await deleteAccessPointRow(context, id);
    return accessPoint;
  });
}
