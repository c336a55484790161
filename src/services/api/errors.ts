import type { Schemas } from '@/core/types';

/** The API answered with its error body. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Schemas['Error']['fields'];

  constructor(
    readonly status: number,
    body: Schemas['Error'],
  ) {
    super(`The API answered ${status} with code ${body.code}.`);
    this.code = body.code;
    this.fields = body.fields;
  }
}

/** The request failed, timed out, or got a response that is not the API's. */
export class NetworkError extends Error {
  constructor(cause?: unknown) {
    super('The API is unreachable.', { cause });
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
