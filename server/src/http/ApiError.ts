import { STATUS_CODES } from 'node:http';
import {
  errorStatuses,
  type ErrorCode,
  type FieldError,
  type MessageParams,
  type Problem,
} from '@gatefold/contract';

type ApiErrorOptions = {
  /** The request field at fault. A form shows the message under it. */
  path?: string;
  /** Values for the translated message. */
  params?: MessageParams;
  errors?: FieldError[];
  retryAfterSeconds?: number;
};

/** A refusal that the client receives as problem JSON. The contract maps `code` to its status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(detail);
    this.name = 'ApiError';
  }

  toProblem(): Problem {
    const { code } = this;
    const { path, params, errors } = this.options;
    const status = errorStatuses[code];
    return {
      title: STATUS_CODES[status] ?? 'Error',
      status,
      code,
      detail: this.message,
      params,
      errors: path ? [{ path, code, params }] : errors,
    };
  }
}

/** A missing record and one outside the caller's rows give the same 404. */
export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
  if (value === undefined || value === null)
    throw new ApiError('not_found', `${description} was not found`);
  return value;
}
