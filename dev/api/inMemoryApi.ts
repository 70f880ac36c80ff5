import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Connectivity } from '@/services/connectivity';
import type { paths } from '@/types/api.gen';

import { accountRoutes } from './account';
import { type ApiData, createApiData } from './apiData';
import { mapRoutes } from './map';
import { planningRoutes } from './planning';
import { type HttpMethod, ProblemError, type Route } from './route';
import { trackingRoutes } from './tracking';

export interface RecordedRequest {
  method: HttpMethod;
  path: keyof paths;
  params: unknown;
  query: unknown;
  body: unknown;
}

/** An axios adapter with the server's routes. It stores and returns data, and repeats no business rule. */
export interface InMemoryApi {
  httpAdapter: AxiosAdapter;
  data: ApiData;
  /** While false, or while the phone is offline, every request fails with a network error. */
  isReachable: boolean;
  /** Returns the requests that reached a route, oldest first. */
  getRequests(method: HttpMethod, path: keyof paths): RecordedRequest[];
  /** Puts `route` before the default routes. Returns the function that removes it. */
  overrideRoute(route: Route): () => void;
  /** Makes a route respond with `error`. Returns the function that restores it. */
  failRoute(method: HttpMethod, path: keyof paths, error: ProblemError): () => void;
}

export function createInMemoryApi(connectivity: Connectivity): InMemoryApi {
  let routes = [...accountRoutes, ...mapRoutes, ...planningRoutes, ...trackingRoutes];
  const requests: RecordedRequest[] = [];

  async function httpAdapter(config: InternalAxiosRequestConfig<unknown>): Promise<AxiosResponse> {
    if (!api.isReachable || !connectivity.isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    try {
      const body = await dispatchRequest(config);
      return createResponse(config, body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof ProblemError) return createResponse(config, error.problem.status, error.problem);
      // The API client reports any adapter error as an unreachable server, which would hide the cause.
      console.error(error);
      throw error;
    }
  }

  function dispatchRequest(config: InternalAxiosRequestConfig<unknown>): unknown {
    for (const route of routes) {
      const params = route.method === config.method && matchPath(route.path, config.url ?? '');
      if (!params) continue;
      const request = { params, query: (config.params ?? {}) as unknown, body: parseBody(config) };
      requests.push({ method: route.method, path: route.path, ...request });
      return route.handleRequest({ data: api.data, ...request });
    }
    throw new Error(`The in-memory API has no route for ${config.method} ${config.url}`);
  }

  const api: InMemoryApi = {
    httpAdapter,
    data: createApiData(),
    isReachable: true,
    getRequests: (method, path) => requests.filter((request) => request.method === method && request.path === path),
    overrideRoute(override) {
      routes = [override, ...routes];
      return () => {
        routes = routes.filter((route) => route !== override);
      };
    },
    failRoute: (method, path, error) => api.overrideRoute({ method, path, handleRequest: () => Promise.reject(error) }),
  };
  return api;
}

/** Returns the path parameters if `url` matches the OpenAPI `pathTemplate`. */
function matchPath(pathTemplate: string, url: string): Record<string, string> | null {
  const match = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

function parseBody({ data, headers }: InternalAxiosRequestConfig<unknown>): unknown {
  return typeof data === 'string' && headers.hasContentType(/json/) ? JSON.parse(data) : data;
}

/** JSON is serialized as on the wire, so the store never shares (and freezes) an object with `data`. */
function createResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  const data = config.responseType === 'arraybuffer' ? body : JSON.stringify(body);
  return { config, status, statusText: '', headers: {}, data };
}
