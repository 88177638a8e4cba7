import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {ErrorCode} from '../types/api';

export interface FakeRequest {
  /** The method and path, for example "PATCH /items/item-1". */
  route: string;
  /** The path segment that a route's `*` matched. */
  id: string;
  params: Record<string, string | number | undefined>;
  body: Record<string, unknown>;
  authorization: unknown;
}

type RouteHandler = (request: FakeRequest) => unknown;

/** A handler returns this to answer with an error. */
export class FakeErrorResponse {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly message: string = code,
  ) {}
}

/** A handler returns this to answer with a proxy's HTML page. */
export class FakeProxyResponse {
  constructor(readonly status: number) {}
}

type FakeFailure = FakeErrorResponse | FakeProxyResponse;

export const RATE_LIMITED = new FakeErrorResponse(429, 'rate_limited');
export const UNAUTHORIZED = new FakeErrorResponse(401, 'unauthorized');
const UPSTREAM_UNAVAILABLE = new FakeErrorResponse(502, 'upstream_unavailable');

export type FakeApi = ReturnType<typeof installFakeApi>;

/** Makes every axios client created from now on answer from route handlers. */
export function installFakeApi() {
  const handlers = new Map<string, RouteHandler>();
  const failures = new Map<string, FakeFailure>();
  const suspensions = new Map<string, Promise<void>>();
  const requests: FakeRequest[] = [];
  let isReachable = true;

  function findPattern(route: string): string {
    const patterns = handlers.has(route) ? [] : [...handlers.keys()];
    return patterns.find(pattern => matchRoute(pattern, route)) ?? route;
  }

  async function handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const pattern = findPattern(route);
    const request = {
      route,
      id: matchRoute(pattern, route)?.[1] ?? '',
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    await suspensions.get(pattern);
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const handler = handlers.get(pattern);
    if (!handler) {
      throw new Error(`Fake API has no handler for route=${route}`);
    }
    const body = failures.get(pattern) ?? (await handler(request));
    return buildResponse(body, config);
  }

  axios.defaults.adapter = handleRequest;

  return {
    /** `pattern` is a route in which `*` stands for one path segment. */
    setHandler(pattern: string, handler: RouteHandler): void {
      handlers.set(pattern, handler);
    },
    /** Answers `pattern` with `error` until the returned function is called. */
    failRoute(
      pattern: string,
      error: FakeFailure = UPSTREAM_UNAVAILABLE,
    ): () => void {
      failures.set(pattern, error);
      return () => failures.delete(pattern);
    },
    /** Keeps requests to `pattern` pending until the returned function is called. */
    suspendRoute(pattern: string): () => void {
      let resumeRoute = () => {};
      const suspension = new Promise<void>(resolve => {
        resumeRoute = resolve;
      });
      suspensions.set(pattern, suspension);
      return resumeRoute;
    },
    setReachable(isNowReachable: boolean): void {
      isReachable = isNowReachable;
    },
    listRequests(pattern: string): FakeRequest[] {
      return requests.filter(request => matchRoute(pattern, request.route));
    },
  };
}

function matchRoute(pattern: string, route: string): RegExpExecArray | null {
  return new RegExp(`^${pattern.replace('*', '([^/]+)')}$`).exec(route);
}

function buildResponse(
  body: unknown,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const isFromProxy = body instanceof FakeProxyResponse;
  const status =
    isFromProxy || body instanceof FakeErrorResponse ? body.status : 200;
  const response = {
    data: isFromProxy ? '<html></html>' : JSON.stringify(body),
    status,
    statusText: '',
    headers: {},
    config,
  };
  if (status !== 200) {
    throw new AxiosError(`status=${status}`, undefined, config, null, response);
  }
  return response;
}
