import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { ServerClock } from '@/services/serverClock';
import type { Problem } from '@/types/api.gen';
import { createEmitter } from '@/utils/emitter';

import { ApiError } from './apiError';
import type { TokenStore } from './tokenStore';

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiRequest = { url: string } & Pick<
  AxiosRequestConfig<unknown>,
  'method' | 'params' | 'data' | 'headers' | 'responseType' | 'timeout' | 'signal'
>;

export interface ApiClient {
  /** Sends `request` with the session token and returns the response body. Rejects only with an ApiError. */
  sendRequest<Body = void>(request: ApiRequest): Promise<Body>;
  /** Calls `listener` with each error response to the current token. Returns the function that unsubscribes it. */
  subscribeToErrors(listener: (error: ApiError) => void): () => void;
}

interface ApiClientOptions {
  apiUrl: string;
  /** Synchronized by each response that has a `serverTime`. */
  serverClock: ServerClock;
  tokenStore: TokenStore;
  /** Replaces the network transport. */
  httpAdapter?: AxiosAdapter;
}

export function createApiClient({ apiUrl, serverClock, tokenStore, httpAdapter }: ApiClientOptions): ApiClient {
  const errors = createEmitter<ApiError>();
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    // Serializes an array as `type=a&type=b`, the OpenAPI default.
    paramsSerializer: { indexes: null },
  });

  async function sendRequest<Body>(request: ApiRequest): Promise<Body> {
    const token = await tokenStore.getToken().catch(() => {
      throw new ApiError({ code: 'tokenUnavailable' });
    });
    const authorization = token === null ? undefined : `Bearer ${token}`;
    const sentAtMs = Date.now();
    const response = await http
      .request<unknown>({ ...request, headers: { ...request.headers, Authorization: authorization } })
      .catch(() => {
        throw new ApiError({ code: 'serverUnreachable' });
      });

    if (response.status === 204) return undefined as Body;
    if (response.status === 200 && isApiBody(response)) {
      const { serverTime } = response.data as { serverTime?: string };
      if (serverTime) serverClock.synchronize(serverTime, Date.now() - sentAtMs);
      return response.data as Body;
    }

    const error = createResponseError(response);
    // A late 401 for a previous token must not end the current session.
    if (token !== null && token === (await tokenStore.getToken())) errors.emit(error);
    throw error;
  }

  return { sendRequest, subscribeToErrors: errors.subscribe };
}

/** A captive portal answers 200 with its own page. The server sends a JSON object or a file. */
function isApiBody({ data, headers }: AxiosResponse<unknown>): boolean {
  return typeof data === 'object' && data !== null && !String(headers['content-type']).includes('text/html');
}

function createResponseError({ data, status, headers }: AxiosResponse<unknown>): ApiError {
  const problem = parseProblem(data);
  if (problem?.code === undefined || problem.status !== status) {
    return new ApiError({ code: 'serverUnreachable', status });
  }
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  return new ApiError({ code: problem.code, status, field: problem.field, limit: problem.limit, retryAfterMs });
}

/** The error body of a request with `responseType: 'arraybuffer'` arrives as bytes. */
function parseProblem(body: unknown): Partial<Problem> | undefined {
  if (!(body instanceof ArrayBuffer)) return body as Partial<Problem> | undefined;
  try {
    return JSON.parse(new TextDecoder().decode(body)) as Partial<Problem>;
  } catch {
    return undefined;
  }
}
