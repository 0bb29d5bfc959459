import type { ErrorCode } from '@gatefold/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDuplicateKeyError, isUnavailableError } from '../database/errors';
import { getErrorCode } from '../utils/errors';
import { ApiError } from './ApiError';

const KNOWN_ERRORS: Record<string, [ErrorCode, string]> = {
  FST_ERR_CTP_BODY_TOO_LARGE: ['payload_too_large', 'Request body exceeds the limit of this route'],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: [
    'unsupported_media_type',
    'Content-Type is not supported by this route',
  ],
  ER_NO_REFERENCED_ROW_2: ['not_found', 'A record that the request refers to was not found'],
  ER_ROW_IS_REFERENCED_2: ['state_conflict', 'Other records refer to this record'],
  ER_DUP_ENTRY: ['state_conflict', 'A record with the same unique value exists'],
};

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDuplicateKeyError(error, 'PRIMARY'))
    return new ApiError('id_conflict', 'id belongs to another record');

  const knownError = KNOWN_ERRORS[getErrorCode(error) ?? ''];
  if (knownError) return new ApiError(...knownError);

  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode < 500)
    return new ApiError('malformed_request', 'Request URL or body cannot be parsed');
  return isUnavailableError(error)
    ? new ApiError('service_unavailable', 'A service that the server depends on is unavailable', {
        retryAfterSeconds: 5,
      })
    : new ApiError('internal_error', 'Unexpected server error');
}

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error);
  const problem = apiError.toProblem();
  if (problem.status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  if (apiError.options.retryAfterSeconds)
    reply.header('retry-after', apiError.options.retryAfterSeconds);
  reply
    .removeHeader('content-disposition')
    .code(problem.status)
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}
