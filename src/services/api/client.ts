import createClient, { type Client } from 'openapi-fetch';

import type { Schemas } from '@/core/types';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { paths } from '@/services/api/schema';

export type ApiClient = Client<paths>;
export type SendRequest = (request: Request) => Promise<Response>;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function createApiClient(baseUrl: string, sendRequest: SendRequest): ApiClient {
  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'fields' in body;
}

/** Returns the data of an API call, or throws ApiError or NetworkError. */
export async function unwrap<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw cause instanceof ApiError ? cause : new NetworkError(cause);
  });
  if (response.ok) return data as Data;
  throw isErrorBody(error) ? new ApiError(response.status, error) : new NetworkError();
}

/**
 * Like `unwrap`, for a call whose result is stored. A captive portal can answer 200 with an empty
 * body or JSON of its own, so a success must have the member `fieldName`.
 */
export async function unwrapVerified<Data>(
  call: Promise<ApiResult<Data>>,
  fieldName: string,
): Promise<Data> {
  const data = await unwrap(call);
  if (!(fieldName in Object(data))) throw new NetworkError();
  return data;
}

/** Returns the request options that send `fields` as a multipart form. */
export function createMultipartOptions<Fields extends Record<string, string | Blob>>(
  fields: Fields,
) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  // The generated types describe a file part as a string.
  return { body: fields as Record<keyof Fields, string>, bodySerializer: () => form };
}
