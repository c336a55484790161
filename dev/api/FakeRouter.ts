import type { paths } from '@/services/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Value> = Value extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;
type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
  ? JsonContent<NonNullable<Body>>
  : undefined;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface FakeRequest<Body = unknown> {
  method: string;
  path: string;
  params: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  body: Body;
}

type Handler<Operation> = (
  request: FakeRequest<RequestBody<Operation>>,
) => ResponseBody<Operation> | Response | Promise<ResponseBody<Operation> | Response> | void;

interface Route {
  method: string;
  pattern: RegExp;
  handle: (request: FakeRequest<never>) => unknown;
}

export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ code, detail: '', fields: {} }, { status });
}

/** A `fetch` that answers from handlers, which the generated API types check. */
export class FakeRouter {
  readonly requests: FakeRequest[] = [];
  isReachable = true;

  private readonly routes: Route[] = [];

  /** Adds a handler, which takes precedence over earlier ones for the same operation. */
  on<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    path: Path,
    handle: Handler<paths[Path][Verb]>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handle });
  }

  fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const { pathname: path, searchParams: query } = new URL(request.url);
    const method = request.method.toLowerCase();
    const route = this.routes.find((each) => each.method === method && each.pattern.test(path));
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const fakeRequest = {
      method,
      path,
      params: { ...route?.pattern.exec(path)?.groups },
      query,
      headers: request.headers,
      body: (isJson ? await request.json() : undefined) as never,
    };
    this.requests.push(fakeRequest);
    if (!route) return createErrorResponse(404, 'not_found');

    const result = await route.handle(fakeRequest);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  };
}
