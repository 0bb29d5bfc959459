import { problemSchema, type Problem } from '@gatefold/contract';

/** The request got no response. It may have reached the server, so a retry reuses its id. */
export class NetworkError extends Error {
  constructor(readonly isTimeout: boolean) {
    super(isTimeout ? 'Request timed out' : 'Server is unreachable');
    this.name = 'NetworkError';
  }
}

/** A 5xx response, or a response that did not come from the API. A retry can succeed. */
export class ServerError extends Error {
  constructor(readonly status: number) {
    super(`Server responded with status ${status}`);
    this.name = 'ServerError';
  }
}

/** The API refused the request with a 4xx problem. */
export class RequestError extends Error {
  constructor(readonly problem: Problem) {
    super(`Request refused with status ${problem.status} and code ${problem.code}`);
    this.name = 'RequestError';
  }
}

export function createResponseError(status: number, body: unknown): RequestError | ServerError {
  const problem = problemSchema.safeParse(body);
  return problem.success && status < 500 ? new RequestError(problem.data) : new ServerError(status);
}
